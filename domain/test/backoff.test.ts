import { expect, test } from "vitest";
import { backoffMs, MAX_ATTEMPTS } from "../src/backoff";

test("the waits between ten attempts are 30 s, 2 min, 10 min, then an hour", () => {
  const waits = Array.from({ length: MAX_ATTEMPTS - 1 }, (_, index) => backoffMs(index + 1) / 1000);
  expect(waits).toEqual([30, 120, 600, 3600, 3600, 3600, 3600, 3600, 3600]);
});
