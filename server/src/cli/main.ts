#!/usr/bin/env node
import { Command } from "commander";

import { version } from "../../../package.json";
import { addCompanyCommands } from "./company/commands";

const program = new Command("driver-shifts")
  .description("Run the Driver Shift Reporting server, and manage a company on it.")
  .version(version)
  .showHelpAfterError("Add --help to see how it is used.");

addCompanyCommands(program);

await program.parseAsync();
