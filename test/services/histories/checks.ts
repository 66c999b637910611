import assert from "node:assert/strict";
import type { StandIn } from "../../support/stand-in";
import { companyRecords, LISTS } from "../support/company";
import type { Phone } from "../support/phone";
import { holds, type Fields, type Ledger, type Story } from "./ledger";

const FIRST_KM = 12_000;
/** A reading this high has a zero too many. */
export const MISTYPED_KM = 100_000;

function fail(what: string, story: Story, found: unknown): never {
  assert.fail(`${what}\n${JSON.stringify({ story, found }, null, 1)}`);
}

function checkRecord(story: Story, record: object | undefined): void {
  if (story.decided && holds(record, story.decided)) return void (story.decisionWasShown = true);
  if (story.decisionWasShown) fail("BACKWARDS: a decision is no longer shown.", story, record);
  const last = story.saves.at(-1);
  if (holds(record, last?.fields)) return;
  if (last?.doubtful && holds(record, story.saves.at(-2)?.fields)) return;
  fail("BACKWARDS: the phone does not show what was last saved.", story, record);
}

/** Holds at every moment: the screens show the latest save of each record, or the company's decision. */
export function checkScreens(phone: Phone, ledger: Ledger): void {
  for (const list of LISTS) {
    const records = new Map(phone.records(list).map((record) => [record.id, record]));
    for (const story of ledger.in(list)) {
      checkRecord(story, records.get(story.id));
      records.delete(story.id);
    }
    assert.equal(records.size, 0, `DOUBLED: ${list} shows a record that this driver did not save.`);
  }
  for (const [name, values] of Object.entries(ledger.settings)) {
    const shown = (phone.workspace.driver as Fields)[name];
    assert(values.includes(shown), `BACKWARDS: ${name} is not as it was last chosen.`);
  }
  if (!phone.workspace.reads.cached("vehicle")) return;
  const readings = phone
    .records("shifts")
    .flatMap(({ startOdometerKm, endOdometerKm }) => [startOdometerKm, endOdometerKm ?? 0]);
  const highest = Math.max(FIRST_KM, ...readings.filter((km) => km < MISTYPED_KM));
  assert.equal(phone.floorKm, highest, "BACKWARDS: the floor is not the highest sound reading.");
}

/** After a kill, a save that was under way counts if the phone shows it. */
export function resolveDoubts(phone: Phone, ledger: Ledger): void {
  for (const story of ledger.stories.values()) {
    const last = story.saves.at(-1);
    if (!last?.doubtful) continue;
    const isQueued = phone.entries.some(
      (entry) => entry.entityId === story.id && ledger.saveIn(entry)[1] === last,
    );
    ledger.conclude(story, isQueued || last.stored > 0);
  }
  const { offersConsent, theme } = phone.workspace.driver;
  Object.assign(ledger.settings, { offersConsent: [offersConsent], theme: [theme] });
}

/** Holds once everything is sent: the company sees each record once, as last saved or as it decided. */
export async function checkServer(
  server: StandIn,
  adminKey: string,
  driverId: string,
  ledger: Ledger,
  photos: ReadonlyMap<string, Buffer>,
): Promise<void> {
  for (const list of LISTS) {
    const stories = ledger.in(list);
    if (stories.length === 0) continue;
    const records = await companyRecords(server, list, driverId);
    assert(
      records.every(({ id }) => stories.some((story) => story.id === id)),
      `DOUBLED: the server has one of ${list} that was not saved.`,
    );
    for (const story of stories) {
      const record = records.find(({ id }) => id === story.id);
      if (story.saves.some(({ stored }) => stored === 0))
        fail("LOST: a save was never stored.", story, record);
      if (!holds(record, story.decided ?? story.saves.at(-1)?.fields))
        fail("LOST: the server does not have what was last saved.", story, record);
    }
    const text = JSON.stringify(records);
    for (const [photoId, bytes] of photos) {
      if (!text.includes(photoId)) continue;
      const headers = { authorization: `Bearer ${adminKey}` };
      const response = await fetch(`${server.url}/admin/photos/${photoId}`, { headers });
      assert(bytes.equals(Buffer.from(await response.arrayBuffer())), "LOST: a photo differs.");
    }
  }
}
