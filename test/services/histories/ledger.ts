import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import type { List } from "../support/company";

export type Fields = Record<string, unknown>;

export interface Save {
  /** All that the driver has typed into the record so far. Null once it is deleted. */
  fields: Fields | null;
  order: number;
  /** The screen has not said saved: it is still saving, or the app died first. */
  doubtful: boolean;
  /** How often the server stored it. */
  stored: number;
  /** The unsent saves that it corrects. */
  corrects: Save[];
}

export interface Story {
  list: List;
  id: string;
  saves: Save[];
  /** The record as the company decided it. */
  decided?: Fields;
  decisionWasShown?: boolean;
}

export function holds(record: object | undefined, fields: Fields | null | undefined): boolean {
  if (!record || !fields) return !record && !fields;
  return Object.entries(fields).every(([name, value]) =>
    isDeepStrictEqual((record as Fields)[name], value),
  );
}

/** What one driver was told is saved. It is kept apart from the app, and uses none of its code. */
export class Ledger {
  readonly stories = new Map<string, Story>();
  /** The values that each setting may have: two while a change to it is in doubt. */
  readonly settings: Record<"offersConsent" | "theme", unknown[]> = {
    offersConsent: [false],
    theme: ["system"],
  };
  private saveCount = 0;
  private readonly lastStored = new Map<string, number>();

  in(...lists: List[]): Story[] {
    return [...this.stories.values()].filter(({ list }) => lists.includes(list));
  }

  /** The records of a list as the driver last saved them. */
  latest(list: List): Fields[] {
    return this.in(list).flatMap(({ id, saves }) => {
      const fields = saves.at(-1)?.fields;
      return fields ? { ...fields, id } : [];
    });
  }

  begin(list: List, id: string, typed: Fields | null, isCorrection: boolean): Story {
    const story = this.stories.get(id) ?? { list, id, saves: [] };
    this.stories.set(id, story);
    story.saves.push({
      fields: typed && { ...story.saves.at(-1)?.fields, ...typed },
      order: (this.saveCount += 1),
      doubtful: true,
      stored: 0,
      corrects: isCorrection ? story.saves.filter(({ stored }) => stored === 0) : [],
    });
    return story;
  }

  conclude(story: Story, wasSaved: boolean): void {
    const save = story.saves.at(-1)!;
    save.doubtful = false;
    this.giveUp(story, wasSaved ? save.corrects : [save]);
  }

  giveUp(story: Story, saves: Save[]): void {
    assert(
      !saves.some(({ stored }) => stored),
      "The driver was told that a stored change had failed.",
    );
    story.saves = story.saves.filter((save) => !saves.includes(save));
  }

  /** The save that a request to /sync, or an outbox entry, carries. */
  saveIn(change: { entityId: string; op: string; payload: unknown }): [Story, Save] {
    const story = this.stories.get(change.entityId);
    const isGone = change.op === "delete" && story?.list !== "requests";
    const save = story?.saves.findLast(({ fields }) =>
      holds(isGone ? undefined : (change.payload as object), fields),
    );
    assert(story && save, "A change was sent that this driver did not save.");
    return [story, save];
  }

  noteStored(change: Parameters<Ledger["saveIn"]>[0]): void {
    const [story, save] = this.saveIn(change);
    const sequence = story.list === "shifts" ? "shifts" : story.id;
    assert.equal((save.stored += 1), 1, "DOUBLED: the server stored one save twice.");
    assert(
      save.order > (this.lastStored.get(sequence) ?? 0),
      "OUT OF ORDER: a save was stored after a later one.",
    );
    this.lastStored.set(sequence, save.order);
  }
}
