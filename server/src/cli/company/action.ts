import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from "@driver-shifts/domain/limits";
import { readWholeNumber } from "../../imports/values/numbers";
import { call, type Route, type Values } from "./api";
import { Failure } from "./failure";
import { id, text, type Input } from "./inputs";
import { tell } from "./output";

/** One subcommand: a route of the admin API, and where its values come from. */
export interface Action {
  summary: string;
  /** What follows the subcommand's name in its example. */
  example: string;
  route: Route;
  /** By the API's names for them. */
  inputs?: Record<string, Input>;
  fixed?: Values;
  /** The reply's fields that the table shows, between spaces. The default is all. */
  columns?: string;
  run?: (route: Route, values: Values) => Promise<object | undefined>;
  print?: (reply: never) => Promise<void>;
}

export type Groups = Record<string, { summary: string; actions: Record<string, Action> }>;

async function readPages(route: Route, { all, limit, ...filters }: Values): Promise<object[]> {
  const wanted = all ? Infinity : Number(limit ?? DEFAULT_PAGE_SIZE);
  const items: { id: string }[] = [];
  while (items.length <= wanted) {
    const size = Math.min(wanted + 1 - items.length, MAX_PAGE_SIZE);
    const page = await call<typeof items>(route, {
      ...filters,
      limit: size,
      before: items.at(-1)?.id,
    });
    items.push(...page);
    if (page.length < size) return items;
  }
  tell(`These are the newest ${wanted}. Add --all for the rest.`);
  return items.slice(0, wanted);
}

export function paged(action: Action): Action {
  const help = `how many to show (default: ${DEFAULT_PAGE_SIZE})`;
  const limit = { usage: "--limit <count>", help, read: readWholeNumber };
  const inputs = { ...action.inputs, limit, all: text("--all", "show every one") };
  return { ...action, inputs, run: readPages };
}

/** For what must not happen twice: when no answer comes, the person is given the id to repeat it with. */
export function once(action: Action): Action {
  return {
    ...action,
    inputs: {
      ...action.inputs,
      id: id("--id <id>", "a UUID; repeats with the same one count once"),
    },
    run: (route, { id: callId = crypto.randomUUID(), ...values }) =>
      call<object>(route, { ...values, id: callId }).catch((error: unknown) => {
        if (error instanceof Failure && error.kind === "unavailable") {
          error.message += `\nIt may have been stored. To repeat it safely, add --id ${String(callId)}`;
        }
        throw error;
      }),
  };
}
