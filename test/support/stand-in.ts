import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

export interface Invitation {
  code: string;
  phone: string;
  driverId: string;
  vehicleId: string;
}

export interface Company {
  adminKey: string;
  invitations: [Invitation, ...Invitation[]];
}

export const INSIDE = { latitude: 29.33, longitude: 47.94 };
export const OUTSIDE = { latitude: 29.08, longitude: 48.08 };

const DEPOT = {
  type: "Feature",
  properties: { name: "Shuwaikh depot", nameAr: "مستودع الشويخ" },
  // prettier-ignore
  geometry: { type: "Polygon", coordinates: [[[47.92, 29.31], [47.96, 29.31], [47.96, 29.35], [47.92, 29.35], [47.92, 29.31]]] },
};

/** Runs a built entry of the server on a free port, and gives the address that it prints. */
export async function launch(...args: string[]): Promise<{ url: string; child: ChildProcess }> {
  const child = spawn(process.execPath, args, { stdio: ["ignore", "pipe", "inherit"] });
  for await (const line of createInterface(child.stdout)) {
    const [url] = /http:\/\/[\w.]+:\d+/.exec(line) ?? [];
    if (url) return { url, child };
  }
  throw new Error(`${args.join(" ")} ended without printing its address.`);
}

export async function halt(child: ChildProcess): Promise<void> {
  if (child.kill()) await once(child, "exit");
}

/** The real server in its own process, on an in-memory database. */
export class StandIn {
  private adminKey = "";

  private constructor(
    readonly url: string,
    private readonly child: ChildProcess,
  ) {}

  static async start(): Promise<StandIn> {
    const { url, child } = await launch("server/dist/stand-in.mjs", "--port", "0");
    return new StandIn(url, child);
  }

  stop(): Promise<void> {
    return halt(this.child);
  }

  [Symbol.asyncDispose](): Promise<void> {
    return this.stop();
  }

  async call<Body>(method: string, path: string, body?: unknown, token?: string): Promise<Body> {
    const response = await fetch(this.url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(body !== undefined && { "content-type": "application/json" }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    if (!response.ok)
      throw new Error(`${method} ${path}: ${response.status} ${await response.text()}`);
    return (await response.json()) as Body;
  }

  /** Empties the server and makes one company, with a zone around INSIDE unless told otherwise. */
  async reset(options: object = {}): Promise<Company> {
    const company = await this.call<Company>("POST", "/stand-in/reset", {
      zones: { features: [DEPOT] },
      ...options,
    });
    this.adminKey = company.adminKey;
    return company;
  }

  /** Acts as the company of the last reset. */
  admin<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    return this.call(method, `/admin${path}`, body, this.adminKey);
  }

  async decideNewest(list: string, status: string): Promise<void> {
    const [newest] = await this.admin<[{ id: string; version: number }]>("GET", list);
    await this.admin("POST", `${list}/${newest.id}/decision`, { status, version: newest.version });
  }

  async photo(photoId: string): Promise<Buffer> {
    const headers = { authorization: `Bearer ${this.adminKey}` };
    return Buffer.from(
      await (await fetch(`${this.url}/admin/photos/${photoId}`, { headers })).arrayBuffer(),
    );
  }

  lastSms(phone: string): Promise<{ otp: string; text: string }> {
    return this.call("GET", `/stand-in/sms?phone=${encodeURIComponent(phone)}`);
  }

  async otp(phone: string): Promise<string> {
    return (await this.lastSms(phone)).otp;
  }

  /** Puts the server's clock this far ahead, such as past the wait between two codes. */
  passMinutes(minutes: number): Promise<unknown> {
    return this.call("PUT", "/stand-in/clock", { offsetMs: minutes * 60_000 });
  }

  fault(fault: object): Promise<unknown> {
    return this.call("PUT", "/stand-in/faults", fault);
  }
}
