import { directionOf } from "@driver-shifts/domain/locale-format";
import { LANGUAGES } from "@driver-shifts/domain/wire/driver";
import { expect, test } from "./support/fixtures";

const [WHITE, BLACK] = ["rgb(255, 255, 255)", "rgb(0, 0, 0)"];

const SHOWN = {
  ar: [/٥٫٢٥٠\sد\.ك\./, /١٢٠٬١٤٠/],
  en: [/KWD\s5\.250/, /120,140/],
  ur: [/5\.250/, /120,140/],
  hi: [/5\.250/, /1,20,140/],
  bn: [/৫\.২৫০/, /১,২০,১৪০/],
};

test("the theme follows the system live, and a choice holds from the first paint", async ({
  phone,
  hire,
  page,
}) => {
  await hire();
  await phone.tab("Profile");
  const screen = page.getByRole("main");
  await expect(screen).toHaveCSS("background-color", WHITE);
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(screen).toHaveCSS("background-color", BLACK);
  await phone.tap("Light");
  await expect(screen).toHaveCSS("background-color", WHITE);
  await phone.tap("Dark");
  await phone.button("Dark, selected").waitFor();

  await page.emulateMedia({ colorScheme: "light" });
  await page.reload();
  await expect(screen).toHaveCSS("background-color", BLACK);
  await page.route("**/*.js", (route) => route.abort());
  await page.reload();
  await expect(page.locator("html")).toHaveCSS("background-color", BLACK);
});

for (const language of LANGUAGES) {
  test(`the whole shift flow works in ${language}, and stores the same figures`, async ({
    phone,
    server,
  }) => {
    const [invitation] = (await server.reset({ odometerKm: 120_000 })).invitations;
    await phone.activate(invitation, language);
    await phone.startShift("१,२०,०००", "٥٫٢٥٠");
    await phone.endShift("۱۲۰۱۴۰", "৩১.০০৫", "١٤");
    await phone.sees(...SHOWN[language], phone.words.sync.allSent);
    expect(await server.admin("GET", "/shifts")).toMatchObject([
      {
        startOdometerKm: 120_000,
        startCashKwd: "5.250",
        endOdometerKm: 120_140,
        endCashKwd: "31.005",
        orderCount: 14,
      },
    ]);
  });
}

for (const [locale, language] of [
  ["bn-BD", "bn"],
  ["ar-KW", "ar"],
  ["fr-FR", "en"],
  ["he-IL", "en"],
]) {
  test.describe(() => {
    test.use({ locale });
    test(`a phone set to ${locale} first opens in ${language}`, async ({ phone, page }) => {
      await phone.open();
      await expect(page.getByRole("main")).toHaveCSS("direction", directionOf(language));
      await expect(page.locator("html")).toHaveAttribute("lang", language);
    });
  });
}

test("direction is right after any switches and restarts, and a draft outlives them", async ({
  phone,
  hire,
  page,
}) => {
  await hire();
  await phone.fillStart("12345");
  await phone.tap("Back");
  await phone.tab("Profile");
  for (const [step, language] of (["ar", "hi", "ur", "ar", "en", "ur"] as const).entries()) {
    await phone.speak(language);
    await expect(page.getByRole("main")).toHaveCSS("direction", directionOf(language));
    if (step % 2 === 0) await page.reload();
    await expect(page.getByRole("main")).toHaveCSS("direction", directionOf(language));

    const places = await phone.text("+965 5000 1234").evaluate(({ firstChild }) =>
      [...firstChild.data.matchAll(/[+\d]/g)].map(({ index }) => {
        const letter = new Range();
        letter.setStart(firstChild, index);
        letter.setEnd(firstChild, index + 1);
        return letter.getBoundingClientRect().x;
      }),
    );
    expect(places).toEqual(places.toSorted((a, b) => a - b));
  }
  await phone.tab(phone.words.tabs.home);
  await phone.tap(phone.words.shift.start);
  await expect(phone.field(phone.words.shift.odometer)).toHaveValue("12345");
});

test("a new phone gets the driver's language and theme back, and loads only that font", async ({
  phone,
  hire,
  server,
  page,
}) => {
  const invitation = await hire();
  await phone.tab("Profile");
  await phone.tap("Dark");
  await phone.speak("hi");
  const hindi = phone.words;
  await phone.tab(hindi.tabs.home);
  await phone.sees(hindi.sync.allSent);

  await phone.reinstall();
  await server.passMinutes(1);
  await phone.requestCode({ phone: invitation.phone });
  await phone.enterCode(invitation.phone);
  await phone.sees(hindi.home.notStarted);
  await expect(page.getByRole("main")).toHaveCSS("background-color", BLACK);

  const fonts = new Set();
  page.on("request", (request) =>
    fonts.add(/\/([A-Za-z]+)_\w+\.\w+\.ttf/.exec(request.url())?.[1]),
  );
  await page.reload();
  await phone.sees(hindi.home.notStarted);
  expect([...fonts].filter(Boolean)).toEqual(["NotoSansDevanagari"]);
});
