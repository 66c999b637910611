/** The server's only source of the time. */
export class Clock {
  now(): Date {
    return new Date();
  }

  after(ms: number): Date {
    return new Date(this.now().getTime() + ms);
  }
}
