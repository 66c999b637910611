import { Option, type Command } from "commander";
import { Unreadable } from "../../imports/values/unreadable";
import type { Action } from "./action";
import { call, type Values } from "./api";
import { ACCESS } from "./catalogue/access";
import { CAREER } from "./catalogue/career";
import { FILES } from "./catalogue/files";
import { RECORDS } from "./catalogue/records";
import { STAFF_AND_FLEET } from "./catalogue/staff-and-fleet";
import { EXIT, Failure } from "./failure";
import type { Input } from "./inputs";
import { printJson, printTable, tell } from "./output";

export const GROUPS = { ...STAFF_AND_FLEET, ...RECORDS, ...CAREER, ...FILES, ...ACCESS };

const SETTINGS = `
Environment:
  DRIVER_SHIFTS_URL  the server's address
  DRIVER_SHIFTS_KEY  your key; for "companies", the operator's`;

function isOption({ usage }: Input): boolean {
  return usage.startsWith("-");
}

async function valuesOf(command: Command, { inputs = {}, fixed }: Action): Promise<Values> {
  const values = { ...fixed };
  const args = [...command.args];
  for (const [name, input] of Object.entries(inputs)) {
    const typed: unknown = isOption(input)
      ? command.getOptionValue(new Option(input.usage).attributeName())
      : args.shift();
    try {
      values[name] = input.read && typeof typed === "string" ? await input.read(typed) : typed;
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      throw new Failure("usage", `${input.usage}: ${error.message}`);
    }
  }
  return values;
}

async function perform(command: Command, action: Action): Promise<void> {
  const { json } = command.opts<{ json?: boolean }>();
  const { route, columns, run = call<object>, print } = action;
  try {
    const reply = await run(route, await valuesOf(command, action));
    if (!reply) return;
    if (json) printJson(reply);
    else await (print ? print(reply as never) : printTable(reply, columns));
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    tell(error.message);
    if (json) printJson(error.reply);
    process.exitCode = EXIT[error.kind];
  }
}

/** Adds the subcommands that call a running server's admin API. None of them loads the server. */
export function addCompanyCommands(program: Command): void {
  for (const [groupName, { summary, actions }] of Object.entries(GROUPS)) {
    const exampleOf = ([name, { example }]: [string, Action]): string =>
      `  ${program.name()} ${groupName} ${name} ${example}`.trimEnd();
    const examples = Object.entries(actions).map(exampleOf).join("\n");
    const group = program
      .command(groupName)
      .description(summary)
      .helpGroup("A company's commands:")
      .addHelpText("after", `\nExamples:\n${examples}`)
      .addHelpText("afterAll", SETTINGS);

    for (const [name, action] of Object.entries(actions)) {
      const command = group.command(name).description(action.summary);
      for (const input of Object.values(action.inputs ?? {})) {
        if (isOption(input)) command.option(input.usage, input.help);
        else command.argument(input.usage, input.help);
      }
      command
        .option("--json", "print JSON for a program")
        .addHelpText("after", `\nExample:\n${exampleOf([name, action])}`)
        .action(() => perform(command, action));
    }
  }
}
