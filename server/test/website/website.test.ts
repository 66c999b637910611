import { DAY_MS, MINUTE_MS } from "@driver-shifts/domain/calendar";
import { LANGUAGES } from "@driver-shifts/domain/wire/driver";
import { describe, expect, test } from "vitest";
import { PALETTES } from "../../../src/theme/palettes";
import { people } from "../../src/database/schema/people";
import { Visitor } from "../../src/website/visitor";
import { en } from "../../src/website/wording/en";
import { together } from "../support/client";
import { CompanyActs } from "../support/company-acts";
import { testServer } from "../support/test-server";

const server = testServer();
const open = (path: string, headers?: Record<string, string>) => server.client().get(path, headers);
const submit = (path: string, fields: Record<string, string>) =>
  server.client().post(`/account/deletion${path}`, new URLSearchParams(fields));

describe("every page", () => {
  test.each([
    ["", "ur-PK,en;q=0.8", 'lang="ur" dir="rtl"'],
    ["", "fr, hi;q=0.3, bn;q=0.7", 'lang="bn" dir="ltr"'],
    ["", "fr", 'lang="en" dir="ltr"'],
    ["", "*", 'lang="en" dir="ltr"'],
    ["?lang=ar", "hi", 'lang="ar" dir="rtl"'],
    ["?lang=xx", "hi", 'lang="hi" dir="ltr"'],
  ])("with %j and Accept-Language %j has %s", async (query, accepted, attributes) => {
    for (const path of ["/verify", "/account/deletion", "/privacy"]) {
      const { status, text } = await open(path + query, { "accept-language": accepted });
      expect(status).toBe(200);
      expect(text).toContain(`<html ${attributes}>`);
      expect(text).not.toMatch(/<script|undefined|\{\w+\}/);
    }
  });

  test.each(LANGUAGES)("has the same sentences and values in %s as in English", (language) => {
    const shape = (words: object) =>
      JSON.stringify(words, (_, value) =>
        typeof value === "string" ? String(value.match(/\{\w+\}/g)) : value,
      );
    expect(shape(new Visitor(language).words)).toBe(shape(en));
  });

  test("has the app's colours", async () => {
    const [light, dark] = (await open("/website/style.css")).text
      .split("prefers-color-scheme")
      .map((css) => [...css.matchAll(/--([\w-]+): (#\w+)/g)])
      .map((found) => Object.fromEntries(found.map(([, name, hex]) => [name, hex.toUpperCase()])));
    expect(light).toHaveProperty("accent");
    expect(Object.keys(dark)).toEqual(Object.keys(light));
    expect(PALETTES).toMatchObject({ light, dark });
  });

  test("gets its fonts from this server, which gives out no other file", async () => {
    const fonts = [...(await open("/website/style.css")).text.matchAll(/url\((.+?)\)/g)];
    expect(await together(fonts.length, (at) => open(`/website/${fonts[at][1]}`))).toEqual({
      200: 10,
    });
    expect((await open("/website/page.eta")).status).toBe(404);
    expect((await open("/website/..%2Fdocument.typ")).status).toBe(404);
  });
});

describe("checking a certificate", () => {
  const issue = async (fullName = "Imran Khalid") =>
    (await new CompanyActs(server).issueCertificate(await server.addDriver({ fullName })))
      .verificationCode;

  test("shows what it says, however the code is typed", async () => {
    const code = await issue();
    const typed = ` ${code.slice(0, 5)}-${code.slice(5)} `
      .toLowerCase()
      .replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[+digit]);
    for (const path of [`/verify/${code}`, `/verify?code=${encodeURIComponent(typed)}`]) {
      const { status, text } = await open(path);
      expect(status).toBe(200);
      expect([...text.matchAll(/<bdi>(.*?)<\/bdi>/g)].map(([, fact]) => fact)).toEqual([
        "Imran Khalid",
        "Gulf Deliveries",
        "Driver",
        "1 January 2024",
        "31 December 2025",
        code,
      ]);
    }
  });

  test.each(["ABCDEFGHJK", "%00", "%25", "short"])(
    "keeps the form for the unknown code %s",
    async (code) => {
      await issue();
      const { status, text } = await open(`/verify/${code}`);
      expect(status).toBe(404);
      expect(text).toContain(en.verify.unknown);
      expect(text).toContain(`value="${decodeURIComponent(code)}"`);
    },
  );

  test("keeps a name and a typed code as text", async () => {
    const markup = `"><img src=x>`;
    for (const path of [
      `/verify/${await issue(markup)}`,
      `/verify?code=${encodeURIComponent(markup)}`,
    ]) {
      const { text } = await open(path);
      expect(text).toContain("&quot;&gt;&lt;img src=x&gt;");
      expect(text).not.toContain("<img");
    }
  });

  test("is limited for one address, for a while", async () => {
    const code = await issue();
    expect(await together(62, () => open("/verify/ABCDEFGHJK"))).toEqual({ 404: 60, 429: 2 });
    const { status, text, headers } = await open(`/verify/${code}`);
    expect(status).toBe(429);
    expect(Number(headers.get("retry-after"))).toBeGreaterThan(0);
    expect(text).toContain("Too many tries");
    expect(text).not.toContain("Imran");
    server.clock.offsetMs = 10 * MINUTE_MS;
    expect((await open(`/verify/${code}`)).status).toBe(200);
  });
});

describe("deleting an account", () => {
  const requestedAt = async () =>
    (await server.database.select().from(people))[0].deletionRequestedAt;

  async function wishFor(wish: string, phone: string) {
    await submit("", { wish, phone });
    return submit("/confirm", { wish, phone, otp: server.sms.lastOtp(phone)! });
  }

  test("is requested and cancelled with a code", async () => {
    const { phone } = await server.addDriver();
    expect((await wishFor("request", phone)).text).toContain("Your account will be erased on");
    expect(await requestedAt()).toBeInstanceOf(Date);
    expect((await wishFor("cancel", phone)).text).toContain(en.deletion.cancelled);
    expect(await requestedAt()).toBeNull();
  });

  test("answers the same for a known and an unknown number", async () => {
    const { phone: known } = await server.addDriver();
    const answers = async (phone: string) =>
      [
        await submit("", { wish: "request", phone }),
        await submit("/confirm", { wish: "request", phone, otp: "1" }),
      ].map(({ status, text }) => [status, text.replaceAll(phone, "")]);
    expect(await answers(known)).toEqual(await answers("+96555550000"));
    expect(server.sms.lastOtp("+96555550000")).toBeNull();
  });

  test("keeps what was typed beside its error", async () => {
    const { status, text } = await submit("", { wish: "cancel", phone: "12 34", lang: "en" });
    expect(status).toBe(422);
    expect(text).toContain(en.errors.phone_invalid);
    expect(text).toContain('value="12 34"');
    expect(text).toContain('value="cancel" required checked');
  });

  test("takes neither a sign-in code nor a used one", async () => {
    const { phone } = await server.addDriver();
    const confirm = () =>
      submit("/confirm", { wish: "request", phone, otp: server.sms.lastOtp(phone)! });
    await server.client().ok("POST", "/auth/otp/request", { phone });
    expect((await confirm()).text).toContain(en.errors.otp_expired);
    await wishFor("cancel", phone);
    expect((await confirm()).text).toContain(en.errors.otp_expired);
    expect(await requestedAt()).toBeNull();
  });

  test("limits the codes sent to one number", async () => {
    const fields = { wish: "request", phone: "55550000" };
    expect(await together(6, () => submit("", fields))).toEqual({ 200: 5, 429: 1 });
  });

  test("cannot be cancelled after 14 days", async () => {
    const { phone } = await server.addDriver();
    await wishFor("request", phone);
    server.clock.offsetMs = 14 * DAY_MS;
    expect((await wishFor("cancel", phone)).text).toContain(en.errors.deletion_final);
    expect(await requestedAt()).not.toBeNull();
  });
});
