import { CERTIFICATE_WORDING } from "@driver-shifts/domain/certificate-wording";
import { LANGUAGE_NAMES } from "@driver-shifts/domain/locale-format";
import type { SignIn } from "@driver-shifts/domain/wire/account";
import type { Certificate } from "@driver-shifts/domain/wire/career";
import { LANGUAGES, type Driver } from "@driver-shifts/domain/wire/driver";
import { ar } from "../server/src/website/wording/ar";
import { en } from "../server/src/website/wording/en";
import type { StandIn } from "../test/support/stand-in";
import { expect, test } from "./support/fixtures";
import { accessFaults } from "./support/layout-faults";

async function sampleDriver(server: StandIn) {
  const [{ code, phone }] = (await server.reset({ sample: true })).invitations;
  await server.call("POST", "/auth/invitations/validate", { code, phone });
  const otp = await server.otp(phone);
  const { accessToken } = await server.call<SignIn>("POST", "/auth/otp/verify", { phone, otp });
  const read = <Body>(path: string) => server.call<Body>("GET", path, undefined, accessToken);
  const [certificate] = await read<[Certificate]>("/certificates");
  return { number: phone, certificate, read };
}

test.describe("without scripts", () => {
  test.use({ javaScriptEnabled: false });

  test("an employer checks a certificate's code", async ({ page, phone, server }) => {
    const { certificate } = await sampleDriver(server);
    const field = phone.field(CERTIFICATE_WORDING.en.code);
    await phone.open("/verify");
    await field.fill("ABCDEFGHJK");
    await phone.tap(en.verify.button);
    await phone.sees(en.verify.unknown);
    await expect(field).toHaveValue("ABCDEFGHJK");

    await field.fill(certificate.verificationCode.toLowerCase());
    await phone.tap(en.verify.button);
    await phone.sees(en.verify.genuine, certificate.fullName, certificate.companyName);

    await page.getByRole("link", { name: LANGUAGE_NAMES.ar }).click();
    await phone.sees(ar.verify.genuine, certificate.fullName);
    await expect(page.locator("html")).toHaveAttribute("dir", "rtl");
  });

  test("a driver requests deletion, and cancels it", async ({ page, phone, server }) => {
    const { number, read } = await sampleDriver(server);
    const requestedAt = async () => (await read<Driver>("/driver")).deletionRequestedAt;
    const words = ar.deletion;
    async function askFor(wish: string) {
      await phone.choose(wish);
      await phone.field(words.phone).fill("٥٠٠٠ ١٢٣٤");
      await phone.tap(words.send);
      await phone.field(words.otp).fill("1");
      await phone.tap(wish);
      await phone.sees(ar.errors.otp_invalid);
      await phone.field(words.otp).fill(await server.otp(number));
      await phone.tap(wish);
      await page.getByRole("status").waitFor();
    }

    await phone.open("/account/deletion");
    await page.getByRole("link", { name: LANGUAGE_NAMES.ar }).click();
    await askFor(words.request);
    expect(await requestedAt()).not.toBeNull();

    await page.getByRole("link", { name: words.cancel }).click();
    await askFor(words.cancel);
    await phone.sees(words.cancelled);
    expect(await requestedAt()).toBeNull();
  });
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`the website fits a small phone and is accessible, in ${colorScheme}`, async ({
    page,
    phone,
    server,
  }) => {
    const { certificate } = await sampleDriver(server);
    await page.setViewportSize({ width: 320, height: 568 });
    await page.emulateMedia({ colorScheme });
    for (const language of LANGUAGES) {
      for (const path of [
        "/verify/WRONG",
        `/verify/${certificate.verificationCode}`,
        "/account/deletion",
      ]) {
        await phone.open(`${path}?lang=${language}`);
        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
        expect(await accessFaults(page)).toEqual([]);
      }
    }
  });
}
