/** Where people reach this server. The address is asked for late, since a port may be picked on listening. */
export class Site {
  constructor(private readonly address: () => string) {}

  /** Without a closing slash. */
  get publicUrl(): string {
    return this.address().replace(/\/$/, "");
  }

  verificationUrl(code: string): string {
    return `${this.publicUrl}/verify/${code}`;
  }
}
