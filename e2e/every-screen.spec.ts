import { LANGUAGES } from "@driver-shifts/domain/wire/driver";
import { readdirSync } from "node:fs";
import { expect, test } from "./support/fixtures";
import { accessFaults, layoutFaults } from "./support/layout-faults";

/** Read from the folder, so that a new route is visited without being listed. */
const ROUTES = readdirSync("app", { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
  .map((file) => ({
    signedOut: file.startsWith("(welcome)"),
    path: `/${file.replaceAll("\\", "/").replace(/\(\w+\)\/|(index)?\.tsx$/g, "")}`,
  }));

const SHEETS = [
  "/custody?sheet=expense",
  "/custody?sheet=supply",
  "/custody?sheet=item&id=[id]",
  "/requests?sheet=request",
];

const VIEWS = LANGUAGES.flatMap(
  (language) =>
    [
      { language, colorScheme: "light", textSize: 1 },
      { language, colorScheme: "dark", textSize: 1 },
      { language, colorScheme: "light", textSize: 2 },
    ] as const,
);

test.use({ viewport: { width: 320, height: 640 }, reducedMotion: "reduce" });

for (const { language, colorScheme, textSize } of VIEWS) {
  const view = `${language}-${colorScheme}${textSize === 2 ? "-double-text" : ""}`;

  test(`every screen fits and is accessible at 320 wide: ${view}`, async ({
    phone,
    server,
    page,
  }) => {
    test.setTimeout(600_000);
    await page.emulateMedia({ colorScheme });
    await page.addInitScript(
      `addEventListener("DOMContentLoaded", () => (document.documentElement.style.fontSize = "${textSize * 100}%"))`,
    );
    const [invitation] = (await server.reset({ sample: true })).invitations;
    const faults = [];
    const visited = new Set();

    const inspect = async (name) => {
      await expect(
        page.getByRole(name.includes("sheet") ? "dialog" : "heading").first(),
      ).toBeInViewport({ ratio: 0.9 });
      if (name !== "dialog") await expect(page.getByRole("progressbar")).toHaveCount(0);
      await page.screenshot({
        path: `test-results/screens/${view}/${name.replace(/\W+/g, " ").trim().replaceAll(" ", "-") || "home"}.png`,
      });
      const found = [
        ...(await layoutFaults(page)),
        ...(textSize === 1 ? await accessFaults(page) : []),
      ];
      faults.push(...found.map((fault) => `${name}: ${fault}`));
      visited.add(name);
    };
    const visit = async (name, path = name) => {
      await phone.open(path);
      await inspect(name);
      expect(new URL(page.url()).pathname, "the route sent the visit elsewhere").toBe(
        path.split("?")[0],
      );
    };

    await phone.open("/activate");
    await phone.speak(language);
    await phone.requestCode(invitation);
    await phone.field(phone.words.signIn.code).waitFor();
    await inspect("/code");
    for (const { path, signedOut } of ROUTES)
      if (signedOut && !visited.has(path)) await visit(path);
    await server.passMinutes(1);
    await phone.activate(invitation);
    await inspect("/");

    await phone.open("/offers");
    await page.getByRole("switch").click();
    await phone.button(phone.words.offers.accept).waitFor();

    // A start that jumped and was refused gives the dialog, the correction form and the outbox something to show.
    await visit("/shift/start");
    await phone.open();
    await server.fault({ path: "/sync", status: 422 });
    await phone.fillStart("120000");
    await phone.tap(phone.words.shift.start);
    await page.getByRole("dialog").waitFor();
    await inspect("dialog");
    await phone.confirm(phone.words.shift.confirmReading);
    await phone.sees(phone.words.sync.needsYou);
    await inspect("home active");

    const [ended] = await server.admin("GET", "/shifts");
    const firstOf = async (list) => (await server.admin("GET", list))[0].id;
    const ids = {
      shift: ended.id,
      photo: ended.slipPhotoId,
      fault: await firstOf("/faults"),
      inspection: await firstOf("/inspections"),
      custody: await firstOf("/custody?kind=expense"),
    };
    await phone.tap(phone.words.shift.correctStart);
    await phone.sees(phone.words.shift.correctTitle);
    await inspect("/shift/correct");
    for (const name of [...ROUTES.map(({ path }) => path), ...SHEETS]) {
      if (visited.has(name)) continue;
      const id = ids[name.split(/\W/)[1]];
      expect(id !== undefined || !name.includes("["), `${name} needs a sample id`).toBe(true);
      await visit(name, name.replace("[id]", id));
    }
    expect(faults).toEqual([]);
  });
}
