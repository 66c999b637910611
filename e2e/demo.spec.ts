import { test } from "@playwright/test";
import { halt, launch } from "../test/support/stand-in";
import { Phone } from "./support/phone";

test.use({ permissions: [] });

test("a newcomer works a shift with only what the demo shows, and finds it after a restart", async ({
  page,
}, { outputDir }) => {
  const demo = (port) =>
    launch("server/dist/cli.mjs", "demo", "--port", port, "--data", `${outputDir}/data`);
  let { url, child } = await demo("0");
  try {
    const phone = new Phone(page, { url });
    const signIn = async () => {
      await phone.tap("Fill it in");
      await phone.tap("Send code");
      await phone.sees(/The code is .\d{6}/);
      await phone.tap("Fill it in");
    };
    await phone.open();
    await signIn();
    await phone.fillStart();
    await phone.choose("Inside a zone");
    await phone.tap("Start shift");
    await phone.sees("Inside Shuwaikh Industrial Area");
    await phone.fillEnd("12143");
    await phone.choose("Outside");
    await phone.tap("End shift");
    await phone.sees("143 km", "Outside company area — this will be flagged", "Sent");

    await halt(child);
    ({ child } = await demo(new URL(url).port));
    await phone.reinstall();
    await signIn();
    await phone.sees("Closed", "143 km");
  } finally {
    await halt(child);
  }
});
