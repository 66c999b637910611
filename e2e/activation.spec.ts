import { expect, test } from "./support/fixtures";

const NOT_VALID = "Invitation not valid — contact your company";

test("a wrong or expired invitation, and no network, each say so and keep the form", async ({
  phone,
  server,
}) => {
  const [invitation] = (await server.reset()).invitations;
  await phone.open();
  await phone.tap("Send code");
  await expect(phone.text("This is needed")).toHaveCount(2);
  await phone.requestCode({ ...invitation, code: "WRONG234" });
  await phone.sees(NOT_VALID);

  await phone.setOffline(true);
  await phone.requestCode(invitation);
  await phone.sees("No connection. Check your signal and try again.");
  await phone.setOffline(false);

  await server.passMinutes(365 * 24 * 60);
  await phone.tap("Send code");
  await phone.sees(NOT_VALID);
  await expect(phone.field("Invitation code")).toHaveValue(invitation.code);
});

test("a code can be mistyped, sent again after the countdown, and pasted as a whole message", async ({
  phone,
  server,
  page,
}) => {
  const [{ code, phone: number }] = (await server.reset()).invitations;
  await page.clock.install();
  await phone.open();
  await phone.requestCode({ code: ` ${code.toLowerCase()} `, phone: "٥٠٠٠ ١٢٣٤" });
  await expect(phone.button(/^New code in \d+ s$/)).toBeDisabled();
  await phone
    .field("One-time code")
    .fill((await server.otp(number)) === "000000" ? "111111" : "000000");
  await phone.sees("Wrong code. Check the SMS and try again.");

  await server.passMinutes(1);
  await page.clock.fastForward("01:00");
  await phone.tap("Send a new code");
  await expect(phone.field("One-time code")).toHaveValue("");
  await phone.field("One-time code").fill((await server.lastSms(number)).text);
  await phone.sees("Not started");
});

test("a spent invitation points to signing in", async ({ phone, hire }) => {
  const invitation = await hire();
  await phone.reinstall();
  await phone.tap("I have an invitation");
  await phone.requestCode(invitation);
  await phone.sees(NOT_VALID, "It was used already. Sign in with your phone number.");
});

test("a driver signs out a phone that they lost", async ({ phone, hire, server, page }) => {
  const { phone: number } = await hire();
  const { value: lost } = JSON.parse(await page.evaluate("localStorage.session"));
  await phone.reinstall();
  await server.passMinutes(1);
  await phone.signIn({ phone: number });
  await phone.tab("Profile");
  await phone.sees("Another phone");

  await phone.setOffline(true);
  await phone.tap("Sign out other phones");
  await phone.confirm("Sign out");
  await phone.sees("No connection. Check your signal and try again.");
  await phone.setOffline(false);
  await phone.tap("Sign out other phones");
  await phone.confirm("Sign out");
  await expect(phone.text("Another phone")).toHaveCount(0);
  await expect(server.call("GET", "/driver", undefined, lost.accessToken)).rejects.toThrow("401");
  await phone.tab("Home");
  await phone.startShift();
  await expect.poll(() => server.admin("GET", "/shifts")).toHaveLength(1);
});
