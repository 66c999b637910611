import { addDays, DAY_MS, HOUR_MS, kuwaitDay, MINUTE_MS } from "@driver-shifts/domain/calendar";
import fc from "fast-check";
import type { Addable } from "../support/changes";
import { companyRecords, decide } from "../support/company";
import { errorAnswer, LOGIN_PAGE, type Mishap } from "../support/fake-network";
import type { Editable } from "../support/screens";
import { MISTYPED_KM } from "./checks";
import type { History } from "./history";
import { holds, type Fields } from "./ledger";

const EDITABLE = ["expenses", "supplies", "faults", "requests"] as const;
const MISHAPS: Mishap[] = [
  "lost_reply",
  "late_request",
  "slow_reply",
  "lost_request",
  "silence",
  "stalled_reply",
  LOGIN_PAGE,
  { status: 502, body: "<html>Bad gateway</html>" },
  errorAnswer(500),
  errorAnswer(408),
  errorAnswer(429, "rate_limited"),
  errorAnswer(401, "unauthorized"),
];

function nth<Item>(items: readonly Item[], n: number): Item {
  return items[n % items.length]!;
}

/** Answers for a form, unlike any others in the history. One photo in four is spoiled, to be refused. */
async function answers(history: History, list: Addable, n: number): Promise<Fields> {
  const words = history.chance.bytes().toString("base64url", 0, 9);
  const photo = () => history.photo(history.chance.below(4) === 0);
  const amountKwd = `${n}.${100 + history.chance.below(900)}`;
  const today = kuwaitDay(history.now);
  switch (list) {
    case "expenses":
      return { amountKwd, note: words, receiptPhotoId: n % 3 ? await photo() : null };
    case "supplies":
      return { itemName: words, quantity: n + 1 };
    case "faults":
      return { description: words, photoIds: [await history.photo(), await photo()] };
    case "inspections":
      return { items: [{ code: "brakes", ok: n % 2 === 0, photoId: await history.photo() }] };
    case "requests":
      return n % 2
        ? { type: "advance", reason: words, amountKwd, fromDate: null, toDate: null }
        : {
            type: "leave",
            reason: words,
            amountKwd: null,
            fromDate: today,
            toDate: addDays(today, 3),
          };
  }
}

function isOpen({ record }: { record: { status: string } }): boolean {
  return ["pending", "open"].includes(record.status);
}

/** A record that offers Edit and Delete, and by preference one that needs the driver. */
function editable(history: History, n: number): [Editable, string] | undefined {
  const open = EDITABLE.flatMap((list) =>
    history
      .list(list)
      .filter(isOpen)
      .map(({ record, syncState }) => ({ list, id: record.id, syncState })),
  );
  const chosen = open.find(({ syncState }) => syncState === "failed") ?? nth(open, n);
  return chosen && [chosen.list, chosen.id];
}

/** The forms do not open until the vehicle has been read once. */
async function knowsVehicle(history: History): Promise<boolean> {
  const isKnown = () => history.isAlive && !!history.session.workspace?.reads.cached("vehicle");
  if (!isKnown()) await history.goOnline();
  return isKnown();
}

async function choose(history: History, name: "offersConsent" | "theme", value: unknown) {
  const { settings } = history.ledger;
  settings[name].push(value);
  await history.choose(name === "theme" ? "preferences" : "consent", { [name]: value });
  settings[name] = [value];
}

/** Each step with its weight. `n` settles whatever the step leaves open. */
const STEPS = {
  shift: [
    13,
    async (history, n) => {
      if (!(await knowsVehicle(history))) return;
      const active = history.ledger.latest("shifts").find(({ status }) => status === "active");
      const startKm = active?.startOdometerKm as number;
      if (!active) {
        const km = n % 4 ? history.floorKm + (n % 20) : history.floorKm * 10;
        const typed = {
          status: "active",
          startOdometerKm: km,
          startPhotoId: await history.photo(),
        };
        await history.type("shifts", typed, () => history.startShift(km, typed.startPhotoId));
      } else if (startKm >= MISTYPED_KM && n % 4) {
        const km = history.floorKm + 5;
        await history.type("shifts", { startOdometerKm: km }, () => history.correctStart(km));
      } else {
        const km = startKm + (n % 300);
        const typed = { status: "closed", endOdometerKm: km, slipPhotoId: await history.photo() };
        await history.type("shifts", typed, () => history.endShift(km, typed.slipPhotoId));
      }
    },
  ],
  add: [
    10,
    async (history, n) => {
      if (!(await knowsVehicle(history))) return;
      const list = nth([...EDITABLE, "inspections"] as const, n);
      const typed = await answers(history, list, n);
      await history.type(list, typed, () => history.add(list, typed));
    },
  ],
  edit: [
    8,
    async (history, n) => {
      const [list, id] = editable(history, n) ?? [];
      if (!list || !id) return;
      const typed = await answers(history, list, n);
      // Some edits keep the photos that the record has.
      if (n % 5 < 2) for (const field of ["receiptPhotoId", "photoIds"]) delete typed[field];
      // The form closes if the company's decision arrives while it is being filled in.
      if (!isOpen(history.shown(list, id)!)) return;
      await history.type(list, typed, () => history.edit(list, id, typed));
    },
  ],
  withdraw: [
    3,
    async (history, n) => {
      const [list, id] = editable(history, n) ?? [];
      if (!list || !id) return;
      const typed = list === "requests" ? { status: "cancelled" } : null;
      await history.type(list, typed, () => history.withdraw(list, id));
    },
  ],
  consent: [
    2,
    (history) => choose(history, "offersConsent", !history.workspace.driver.offersConsent),
  ],
  theme: [2, (history, n) => choose(history, "theme", nth(["light", "dark", "system"], n))],
  attendToOutbox: [
    2,
    async (history, n) => {
      const entry = nth(
        history.entries.filter(({ reason }) => reason !== null),
        n,
      );
      if (entry?.state === "refused" && n % 3) await history.discard(entry);
      else if (entry) history.retry(entry);
    },
  ],
  companyDecides: [
    4,
    async ({ ledger, server, driver }, n) => {
      const story = nth(
        ledger.in(...EDITABLE).filter(({ decided, saves }) => !decided && saves[0]?.stored),
        n,
      );
      if (!story) return;
      const records = await companyRecords(server, story.list as Editable, driver.driverId);
      const record = records.find(({ id }) => id === story.id);
      if (!record || record.status === "cancelled") return;
      const status = story.list === "faults" ? "in_repair" : nth(["approved", "rejected"], n);
      await decide(server, story.list, record, status);
      story.decided = {
        ...story.saves.find(({ fields }) => holds(record, fields))!.fields,
        status,
      };
    },
  ],
  signal: [4, (history) => (history.network.online ? history.goOffline() : history.reconnect())],
  badNetwork: [
    4,
    ({ network, chance }, n) => {
      const mishaps = n % 2 ? MISHAPS : [nth(MISHAPS, n / 2)];
      const percent = nth([25, 50, 100], chance.below(3));
      network.mishapFor = () => (chance.below(100) < percent ? chance.pick(mishaps) : undefined);
    },
  ],
  goodNetwork: [
    3,
    (history) => {
      history.network.mend();
      history.reconnect();
    },
  ],
  stragglers: [
    3,
    async ({ network }) => {
      network.releaseReplies();
      await network.deliverLate();
    },
  ],
  timePasses: [
    3,
    (history, n) =>
      history.clock.pass(nth([31_000, 3 * MINUTE_MS, 11 * MINUTE_MS], n), () => history.happen(40)),
  ],
  longOutage: [
    1,
    async (history) => {
      history.network.strike("/", errorAnswer(503));
      await history.wait(8 * HOUR_MS);
      history.network.mend();
      const entries = history.session.workspace?.outbox.entries;
      if (entries?.some(({ state }) => state === "failed")) history.count("ten failures");
    },
  ],
  clockJumps: [
    2,
    ({ clock }, n) =>
      clock.jump(nth([-20 * DAY_MS, -2 * HOUR_MS, -MINUTE_MS, HOUR_MS, 20 * DAY_MS], n)),
  ],
  killAtWrite: [5, (history, n) => void (history.killIn = n % 16)],
  kill: [1, (history) => history.kill()],
  diskFills: [1, ({ disk }, n) => void (disk.room = n % 3 ? "full" : "jammed")],
  diskFrees: [4, ({ disk }) => void (disk.room = "free")],
  tokensExpire: [
    1,
    (history) => {
      history.serverAheadMs += 16 * MINUTE_MS;
      return history.server.call("PUT", "/stand-in/clock", { offsetMs: history.serverAheadMs });
    },
  ],
  sessionEnds: [1, ({ server }) => server.call("POST", "/stand-in/sessions/end")],
  signOut: [
    2,
    async (history, n) => {
      await history.signOut();
      history.driver = nth(history.company.invitations, n);
    },
  ],
} satisfies Record<string, [number, (history: History, n: number) => unknown]>;

type StepName = keyof typeof STEPS;

export const steps = fc.array(
  fc.record({
    name: fc.oneof(
      ...Object.entries(STEPS).map(([name, [weight]]) => ({
        weight,
        arbitrary: fc.constant(name as StepName),
      })),
    ),
    n: fc.nat(999),
    /** How much happens before the next step, which often finds a send half done. */
    events: fc.constantFrom(0, 2, 5, 12, 30, 200),
  }),
  { minLength: 1, maxLength: 50, size: "max" },
);

export async function play(
  history: History,
  plan: typeof steps extends fc.Arbitrary<infer Plan> ? Plan : never,
) {
  for (const { name, n, events } of plan) {
    await history.act(() => STEPS[name][1](history, n));
    await history.settle(events);
  }
  await history.finish();
}
