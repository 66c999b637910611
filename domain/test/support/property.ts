import fc from "fast-check";

/** Checks a rule on many generated cases, the same ones in every run. */
export function forAll<Value>(
  cases: fc.Arbitrary<Value>,
  check: (value: Value) => void,
  numRuns = 500,
): void {
  fc.assert(
    fc.property(cases, (value) => void check(value)),
    { seed: 965, numRuns },
  );
}

export const instants = fc.date({
  min: new Date("2000-01-01"),
  max: new Date("2099-01-01"),
  noInvalidDate: true,
});

export const days = instants.map((instant) => instant.toISOString().slice(0, 10));
