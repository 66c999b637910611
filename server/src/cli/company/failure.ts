export const EXIT = { refused: 1, usage: 2, unavailable: 3, unauthorized: 4, unsent: 5 } as const;

/** Ends a command with a message for the person and an exit code for their script. */
export class Failure extends Error {
  constructor(
    readonly kind: keyof typeof EXIT,
    message: string,
    /** The server's own error, which --json passes on. */
    readonly reply: object = { code: kind, message },
  ) {
    super(message);
  }
}
