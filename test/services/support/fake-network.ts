import { Agent, request as httpRequest, type IncomingMessage } from "node:http";
import { buffer } from "node:stream/consumers";
import type { Network } from "@/services/ports";
import type { FakeDisk } from "./fake-disk";

export interface Answer {
  status: number;
  body: string | Buffer;
}

export interface Sent {
  method: string;
  path: string;
  headers: Record<string, string>;
  body: RequestInit["body"];
}

export type Mishap =
  /** The connection fails before the server hears anything, or after it has done the work. */
  | "lost_request"
  | "lost_reply"
  /** Nothing comes back, not even a failure. */
  | "silence"
  /** The status comes, and the body never does. */
  | "stalled_reply"
  /** Fails for the app, yet reaches the server when `deliverLate` says. */
  | "late_request"
  /** Answered at once, but the answer waits for `releaseReplies`. */
  | "slow_reply"
  /** Answered by something in front of the server. */
  | Answer;

export const LOGIN_PAGE: Answer = { status: 200, body: "<html>Log in to the Wi-Fi</html>" };

export function errorAnswer(status: number, code = "server_error", more = {}): Answer {
  return { status, body: JSON.stringify({ code, message: code, ...more }) };
}

const agent = new Agent({ keepAlive: true });

/** The way to a real server, with whatever a test puts in it. */
export class FakeNetwork {
  online = true;
  mishapFor: (sent: Sent) => Mishap | undefined = () => undefined;
  /** Hears what the server really answered, whether or not the app does. */
  onAnswer: (sent: Sent, answer: Answer) => void = () => undefined;
  /** Reads that always fail, to spare the server what a test has no interest in. */
  unanswered: RegExp | undefined;
  readonly sent: Sent[] = [];
  /** Requests that have left the phone, with the rest of their journey. */
  readonly outbound = new Map<Sent, () => Promise<void>>();
  readonly inbound = new Set<() => void>();
  private readonly late: Sent[] = [];
  private readonly slow: (() => void)[] = [];

  constructor(
    private readonly serverUrl: string,
    private readonly disk: FakeDisk,
  ) {}

  /** Strikes the next requests whose path begins so, in place of any earlier arrangement. */
  strike(path: string, mishap: Mishap, times = Infinity): void {
    this.mishapFor = (sent) => (sent.path.startsWith(path) && times-- > 0 ? mishap : undefined);
  }

  mend(): void {
    this.mishapFor = () => undefined;
  }

  sentTo(path: string): Sent[] {
    return this.sent.filter((sent) => sent.path.startsWith(path));
  }

  /** Newest first, which is the worst order. */
  async deliverLate(): Promise<void> {
    for (const sent of this.late.splice(0).reverse()) await this.ask(sent);
  }

  releaseReplies(): void {
    for (const arrive of this.slow.splice(0)) this.inbound.add(arrive);
  }

  /** The app is gone, but what it sent may still arrive. */
  abandon(): void {
    this.late.push(...[...this.outbound.keys()].filter(({ method }) => method !== "GET"));
    this.outbound.clear();
    this.inbound.clear();
    this.slow.length = 0;
  }

  port(isAlive: () => boolean): Network {
    const exchange = (url: string, { method = "GET", headers, body }: RequestInit) => {
      const path = url.slice(this.serverUrl.length);
      return isAlive()
        ? this.exchange({ method, path, body, headers: headers as Sent["headers"] })
        : new Promise<never>(() => undefined);
    };
    return {
      serverUrl: this.serverUrl,
      isOnline: () => this.online,
      fetch: exchange,
      download: async ({ url, headers }) => {
        const response = await exchange(url, { headers });
        if (!response.ok) throw new Error("Unable to download");
        const bytes = new Uint8Array(await response.arrayBuffer());
        return { uri: this.disk.putInCache(bytes), bytes };
      },
    };
  }

  /** It ignores the abort signal, as a stalled native transfer may. */
  private exchange(sent: Sent): Promise<Response> {
    this.sent.push(sent);
    const getsThrough = this.online && !this.unanswered?.test(sent.path);
    const mishap = getsThrough ? this.mishapFor(sent) : "lost_request";
    return new Promise((resolve, reject) => {
      const fail = () =>
        void this.inbound.add(() => reject(new TypeError("Network request failed")));
      this.outbound.set(sent, async () => {
        if (mishap === "silence") return;
        if (mishap === "late_request") this.late.push(sent);
        if (mishap === "late_request" || mishap === "lost_request") return fail();
        const { status, body } = typeof mishap === "object" ? mishap : await this.ask(sent);
        if (mishap === "lost_reply" || !this.online) return fail();
        const content = mishap === "stalled_reply" ? new ReadableStream() : (body as BodyInit);
        const arrive = () => resolve(new Response(content, { status }));
        if (mishap === "slow_reply") this.slow.push(arrive);
        else this.inbound.add(arrive);
      });
    });
  }

  private async ask(sent: Sent): Promise<Answer> {
    const { method, path, body } = sent;
    const form = body instanceof FormData ? new Response(body) : undefined;
    const headers = { ...sent.headers, ...Object.fromEntries(form?.headers ?? []) };
    const content = form ? Buffer.from(await form.arrayBuffer()) : body;
    const response = await new Promise<IncomingMessage>((resolve, reject) =>
      httpRequest(this.serverUrl + path, { method, headers, agent }, resolve)
        .on("error", reject)
        .end(content),
    );
    const answer = { status: response.statusCode!, body: await buffer(response) };
    this.onAnswer(sent, answer);
    return answer;
  }
}
