#!/usr/bin/env node
import { Command } from "commander";
import { version } from "../../../package.json";
import { addCompanyCommands } from "./company/commands";
import { EXIT, Failure } from "./company/failure";
import { tell } from "./company/output";
import { addServerCommands } from "./server-commands";

const program = new Command("driver-shifts")
  .description("Run the Driver Shift Reporting server, and manage a company on it.")
  .version(version)
  .showHelpAfterError("Add --help to see how it is used.")
  .exitOverride(({ exitCode }) => process.exit(exitCode && EXIT.usage));
addServerCommands(program);
addCompanyCommands(program);

await program.parseAsync().catch((error: Error) => {
  tell(error.message);
  process.exitCode = EXIT[error instanceof Failure ? error.kind : "refused"];
});
