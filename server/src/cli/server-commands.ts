import { InvalidArgumentError, Option, type Command } from "commander";
import type { DemoOptions } from "../demo/run-demo";

interface SettingsOption {
  settings?: string;
}

function readPort(typed: string): number {
  if (/^\d+$/.test(typed) && Number(typed) <= 65_535) return Number(typed);
  throw new InvalidArgumentError("A port is a whole number from 0 to 65535.");
}

const settingsOption = new Option(
  "--settings <file>",
  "a file of NAME=value lines; the environment overrides it",
);

/** Each command loads its code only when it runs, which keeps the others quick to start. */
export function addServerCommands(program: Command): void {
  const add = (name: string, summary: string, example: string): Command =>
    program
      .command(name)
      .description(summary)
      .helpGroup("The server's commands:")
      .addHelpText("after", `\nExample:\n  ${program.name()} ${name} ${example}`);

  add("demo", "Try the app in a browser, with a sample company", "--port 8080")
    .option("--port <number>", "0 picks a free one", readPort, 3000)
    .addOption(
      new Option("--host [address]", "open the demo to your network, to try it from a phone")
        .default("127.0.0.1")
        .preset("0.0.0.0"),
    )
    .option("--data <folder>", "where the demo keeps its data", "demo-data")
    .action(async (options: DemoOptions) => {
      const { runDemo } = await import("../demo/run-demo");
      await runDemo(options);
    });

  add("init", "Write a settings file with new secrets", "shifts.env")
    .argument("<file>", "the file to write")
    .action(async (file: string) => {
      const { writeNewSettings } = await import("../serve/settings-file");
      writeNewSettings(file);
      console.log(`Wrote ${file}. Fill in PUBLIC_URL and the SMS settings, then run:`);
      console.log(`  ${program.name()} serve --settings ${file}`);
    });

  add("serve", "Run the server", "--settings shifts.env")
    .addOption(settingsOption)
    .addHelpText("after", "\nEvery setting is listed in docs/reference/settings.md.")
    .action(async ({ settings: file }: SettingsOption) => {
      const { readSettings } = await import("../serve/settings-file");
      const { serverSettingsSchema } = await import("../serve/settings");
      const settings = readSettings(serverSettingsSchema, file);
      const { runServer } = await import("../serve/run-server");
      await runServer(settings);
    });

  add(
    "backup",
    "Write the database and the photos to one archive",
    "monday.tar.gz --settings shifts.env",
  )
    .argument("<file>", "the archive to write")
    .addOption(settingsOption)
    .action(async (file: string, { settings }: SettingsOption) => {
      const { runBackup } = await import("../backup/run-transfer");
      await runBackup(file, settings);
    });

  add("restore", "Fill an empty database from an archive", "monday.tar.gz --settings shifts.env")
    .argument("<file>", "the archive to read")
    .addOption(settingsOption)
    .action(async (file: string, { settings }: SettingsOption) => {
      const { runRestore } = await import("../backup/run-transfer");
      await runRestore(file, settings);
    });
}
