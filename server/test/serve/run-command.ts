import { execFile } from "node:child_process";
import { CLI } from "../support/deployment";

/** Runs the built `driver-shifts` to its end, with no environment but `env`. */
export function runCommand(args: string[], env: NodeJS.Dict<string> = {}, cwd?: string) {
  return new Promise<{ code: unknown; out: string; err: string }>((resolve) => {
    execFile(process.execPath, [CLI, ...args], { env, cwd }, (error, out, err) =>
      resolve({ code: error ? (error.code ?? error.signal) : 0, out, err }),
    );
  });
}
