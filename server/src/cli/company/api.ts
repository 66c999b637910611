import { Failure } from "./failure";

export type Route = `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`;
export type Values = Record<string, unknown>;

function serverAddress(): string {
  const address = process.env.DRIVER_SHIFTS_URL?.trim() ?? "";
  if (/^https?:\/\//i.test(address) && URL.canParse(address)) return address.replace(/\/+$/, "");
  throw new Failure(
    "usage",
    "Set DRIVER_SHIFTS_URL to the server's address, such as https://shifts.example.com.",
  );
}

function key(): string {
  const value = process.env.DRIVER_SHIFTS_KEY?.trim() ?? "";
  if (/^[ -~]+$/.test(value)) return value;
  throw new Failure("unauthorized", "Set DRIVER_SHIFTS_KEY to your key.");
}

function isJson(response: Response): boolean {
  return response.headers.get("content-type")?.startsWith("application/json") ?? false;
}

function notOurServer({ status }: Response): Failure {
  return new Failure(
    "unavailable",
    `${serverAddress()} answered ${status}, but not as this server does. Check DRIVER_SHIFTS_URL.`,
  );
}

async function failureOf(response: Response): Promise<Failure> {
  if (!isJson(response)) return notOurServer(response);
  const reply = (await response.json()) as { message: string };
  if (response.status === 401) return new Failure("unauthorized", reply.message, reply);
  const mayPass = response.status === 429 || response.status >= 500;
  return new Failure(mayPass ? "unavailable" : "refused", reply.message, reply);
}

export function connectionFailure(error: Error): never {
  const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
  throw new Failure("unavailable", `No full answer from ${serverAddress()}: ${message || code}.`);
}

/** Values fill the route's own names first. The rest go as JSON or, beside a file or with no body, as the query. */
export async function send(route: Route, values: Values = {}): Promise<Response> {
  const [method = "", template = ""] = route.split(" ");
  const path = template.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(values[name])),
  );
  const rest = Object.entries(values).filter(
    ([name, value]) => value !== undefined && name !== "file" && !template.includes(`:${name}`),
  );
  const url = new URL(`${serverAddress()}/admin${path}`);
  const headers = new Headers({ authorization: `Bearer ${key()}` });
  let body: FormData | string | undefined;
  if (values.file instanceof Blob) {
    body = new FormData();
    body.append("file", values.file);
  }
  if (body || method === "GET" || method === "DELETE") {
    for (const [name, value] of rest) url.searchParams.set(name, String(value));
  } else {
    body = JSON.stringify(Object.fromEntries(rest));
    headers.set("content-type", "application/json");
  }
  const response = await fetch(url, { method, headers, body, redirect: "manual" }).catch(
    connectionFailure,
  );
  if (!response.ok) throw await failureOf(response);
  // A Wi-Fi login page, or the wrong site, also answers 200.
  if (response.headers.get("content-type")?.startsWith("text/html")) throw notOurServer(response);
  return response;
}

export async function call<Reply>(route: Route, values?: Values): Promise<Reply> {
  const response = await send(route, values);
  if (!isJson(response)) throw notOurServer(response);
  return (await response.json().catch(connectionFailure)) as Reply;
}
