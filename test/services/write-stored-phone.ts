// Writes what this release leaves on a phone, for later releases to open. Run it with tsx.
import { writeFileSync } from "node:fs";
import { Shelf } from "@/services/storage/shelf";
import { version } from "../../package.json";
import { StandIn } from "../support/stand-in";
import { Chance } from "./support/chance";
import { errorAnswer } from "./support/fake-network";
import { Screens } from "./support/screens";

const SETTINGS = {
  chosenLanguage: "ur",
  theme: "dark",
  notifications: false,
  askedForNotifications: true,
  askedForLocation: true,
};

async function workADay(server: StandIn) {
  const phone = new Screens(server, new Chance(version));
  const [driver] = (await server.reset({ sample: true })).invitations;
  await phone.signIn(driver);
  await phone.choose("consent", { offersConsent: true });
  await phone.add("expenses", { receiptPhotoId: await phone.takePhoto(Buffer.from("no picture")) });
  await phone.settle();
  phone.network.strike("/sync", errorAnswer(500));
  await phone.startShift(12_000);
  await phone.settle();

  phone.goOffline();
  await phone.add("inspections");
  await phone.edit("faults", await phone.add("faults"), { photoIds: [await phone.takePhoto()] });
  await phone.withdraw("requests", await phone.add("requests"));
  await phone.endShift(12_140);
  await phone.choose("preferences", { language: "ur", theme: "dark" });
  await phone.draft("expense", "new", {
    amountKwd: "٢٫٥",
    receiptPhotoId: await phone.takePhoto(),
  });
  await phone.settle();
  const shelf = await phone.until(Shelf.open(phone.boot().store, "phone/"));
  await phone.until(shelf.write("settings", SETTINGS));

  const { secret, values, documents } = phone.disk;
  const files = [...documents].map(([path, bytes]) => [
    path,
    Buffer.from(bytes).toString("base64"),
  ]);
  // The tokens belong to a server that no longer exists, and need not look like secrets.
  const session = secret?.replace(/("\w+Token"):"[^"]+"/g, '$1:"spent"');
  return { session, values: Object.fromEntries(values), files: Object.fromEntries(files) };
}

void StandIn.start().then(async (server) => {
  const stored = await workADay(server).finally(() => server.stop());
  const path = `test/services/fixtures/phone-${version}.json`;
  writeFileSync(path, `${JSON.stringify(stored, null, 2)}\n`);
  console.log(path);
});
