import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { StandIn } from "../support/stand-in";
import { History, type Tally } from "./histories/history";
import { play, steps } from "./histories/steps";

const { env } = process;
const isSoak = env.MODE === "soak";
const count = Number(env.HISTORIES ?? (env.SEED ? 1 : isSoak ? 10_000 : 100));
const firstSeed = Number(env.SEED ?? (isSoak ? Date.now() % 1e9 : 1));
const servers = count > 500 ? 3 : 1;
const MOST_FAILURES = 10;

/** Each history has a seed of its own, so that one can be repeated alone. */
async function runHistory(server: StandIn, seed: number, tally: Tally) {
  const property = fc.asyncProperty(steps, async (plan) => {
    await play(new History(server, await server.reset({ drivers: 2 }), seed, tally), plan);
  });
  // The time limit ends the search for a shorter failing history.
  const limit = { skipAllAfterTimeLimit: 30_000 };
  await fc.assert(property, { seed, numRuns: 1, unbiased: true, ...limit }).catch((cause) => {
    throw new Error(`Repeat this history with: SEED=${seed} npm run histories`, { cause });
  });
}

test(
  `nothing saved is lost, doubled or out of order in ${count} histories from seed ${firstSeed}`,
  { timeout: 120_000 + count * 3000 },
  async () => {
    const seeds = Array.from({ length: count }, (_, index) => firstSeed + index).values();
    const tally: Tally = {};
    const failures: string[] = [];
    const shards = Array.from({ length: servers }, async () => {
      const server = await StandIn.start();
      onTestFinished(() => server.stop());
      for (const seed of seeds) {
        if (isSoak && (seed - firstSeed) % 250 === 0)
          console.log(`${seed - firstSeed} of ${count}, at seed ${seed}`);
        await runHistory(server, seed, tally).catch((failure) => {
          // A long run goes on, so that it names every failing seed.
          if (!isSoak || failures.push(failure.message) > MOST_FAILURES) throw failure;
          console.error(failure);
        });
      }
    });
    await Promise.all(shards);

    if (isSoak) console.table(tally);
    expect(failures).toEqual([]);
    if (count < 100) return;
    expect(Object.keys(tally)).toEqual(
      expect.arrayContaining([
        ...["saves", "corrections", "discards", "kills", "ten failures", "refused by a full disk"],
        ...[200, 401, 409, 422].map((status) => `/sync answered ${status}`),
      ]),
    );
  },
);
