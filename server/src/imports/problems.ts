import { MAX_PROBLEMS_SHOWN } from "./limits";
import { Unreadable } from "./values/unreadable";

export interface ImportProblem {
  /** As a spreadsheet numbers it. In GeoJSON, the feature's place in the file. */
  row?: number;
  column?: string;
  message: string;
}

/** The file is not imported, in any part. */
export class ImportRefused extends Error {
  constructor(readonly problems: readonly ImportProblem[]) {
    super(problems.map(({ message }) => message).join("\n"));
  }
}

export function refuseFile(message: string): never {
  throw new ImportRefused([{ message }]);
}

/** Gathers a file's problems, so that the office can mend them all at once. */
export class ProblemList {
  private readonly problems: ImportProblem[] = [];

  add(problem: ImportProblem): void {
    if (this.problems.length === MAX_PROBLEMS_SHOWN) {
      const message = `Only the first ${MAX_PROBLEMS_SHOWN} problems are shown.`;
      throw new ImportRefused([...this.problems, { message }]);
    }
    this.problems.push(problem);
  }

  /** What `read` gives or, if it finds its value unreadable, nothing but one more problem. */
  attempt<Value>(read: () => Value, describe: (cause: string) => ImportProblem): Value | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      this.add(describe(error.message));
      return undefined;
    }
  }

  refuseIfAny(): void {
    if (this.problems.length > 0) throw new ImportRefused(this.problems);
  }
}
