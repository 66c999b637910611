import { createHash } from "node:crypto";
import { v4 } from "uuid";

/** Choices and ids that are the same for the same seed. */
export class Chance {
  private drawn = 0;

  constructor(private readonly seed: number | string) {}

  below(limit: number): number {
    return this.bytes().readUInt32BE() % limit;
  }

  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.below(items.length)];
  }

  id(): string {
    return v4({ random: this.bytes().subarray(0, 16) });
  }

  bytes(): Buffer {
    return createHash("sha256").update(`${this.seed}/${this.drawn++}`).digest();
  }
}
