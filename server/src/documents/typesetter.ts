import { MINUTE_MS } from "@driver-shifts/domain/calendar";
import { directionOf } from "@driver-shifts/domain/locale-format";
import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import pLimit from "p-limit";
import { ASSETS_FOLDER } from "../package-paths";
import { FAMILIES, fontPaths } from "./fonts";
import type { Sheet } from "./sheets";

const TIMEOUT_MS = MINUTE_MS;
const IDLE_MS = 5 * MINUTE_MS;

/** Controls, direction overrides, and code points that are no character. */
const UNPRINTABLE = /[\p{Cc}\p{Cs}\p{Co}\p{Cn}\u2028-\u202e\u2066-\u2069]+/gu;

function inputFor(sheet: Sheet): string {
  // A letter comes from the first family that has it.
  const fonts = [FAMILIES.en, FAMILIES[sheet.language], ...Object.values(FAMILIES)];
  return JSON.stringify(
    { ...sheet, fonts, direction: directionOf(sheet.language) },
    (_, value: unknown) => (typeof value === "string" ? value.replace(UNPRINTABLE, " ") : value),
  );
}

/** Runs Typst in a process of its own, because a fault in its native code aborts whichever process it is in. */
@Injectable()
export class Typesetter implements OnApplicationShutdown {
  private readonly inTurn = pLimit(1);
  private child?: ChildProcess;
  private idle?: NodeJS.Timeout;

  toPdf(sheet: Sheet): Promise<Buffer> {
    return this.inTurn(async () => {
      clearTimeout(this.idle);
      this.idle = setTimeout(() => this.stop(), IDLE_MS).unref();
      const child = this.child?.connected ? this.child : this.start();
      try {
        child.send(inputFor(sheet));
        const [pdf] = await once(child, "message", { signal: AbortSignal.timeout(TIMEOUT_MS) });
        return pdf;
      } catch (error) {
        this.stop();
        throw error;
      }
    });
  }

  onApplicationShutdown(): void {
    this.stop();
  }

  private start(): ChildProcess {
    const child = fork(join(ASSETS_FOLDER, "typesetter.mjs"), fontPaths(), {
      execArgv: [],
      serialization: "advanced",
      // Typst's messages quote the text, and so people's names.
      stdio: ["ignore", "ignore", "ignore", "ipc"],
    });
    child.on("exit", (code, signal) =>
      child.emit("error", new Error(`Typst ended with ${signal ?? code}.`)),
    );
    // An error matters only to a PDF under way, which hears it through `once`.
    return (this.child = child.on("error", () => {}));
  }

  private stop(): void {
    this.child?.kill("SIGKILL");
    this.child = undefined;
  }
}
