import { MINUTE_MS } from "@driver-shifts/domain/calendar";
import { LANGUAGES } from "@driver-shifts/domain/wire/driver";
import { beforeEach, expect, test, vi } from "vitest";
import { codeMessage } from "../../src/accounts/code-messages";
import { OneTimeCodesService, WRONG_GUESSES } from "../../src/accounts/one-time-codes.service";
import { Throttle } from "../../src/platform/throttle";
import { together } from "../support/client";
import { storedRows } from "../support/databases";
import { testServer } from "../support/test-server";

const server = testServer();
const UNKNOWN = "+96599999999";
const phone = "+96550001234";
beforeEach(() => server.addDriver({ phone, invitationLanguage: "hi" }));

const request = (body: object = { phone }) => server.client().post("/auth/otp/request", body);
const verify = (otp = server.sms.lastOtp(phone), client = server.client(), number = phone) =>
  client.post("/auth/otp/verify", { phone: number, otp });

test("a code works once, also when it is sent several times at once", async () => {
  await request();
  expect(await together(4, () => verify())).toEqual({ 200: 1, otp_expired: 3 });
});

test("a code lasts five minutes", async () => {
  await request();
  server.clock.offsetMs = 5 * MINUTE_MS;
  expect(await verify()).toMatchObject({ status: 422, body: { code: "otp_expired" } });
  server.clock.offsetMs = 4 * MINUTE_MS;
  expect((await verify()).status).toBe(200);
});

test("the fifth try may be the right one", async () => {
  await request();
  expect(await together(4, () => verify("wrong"))).toEqual({ otp_invalid: 4 });
  expect((await verify()).status).toBe(200);
});

test("guesses sent together to two instances get five tries in all", async () => {
  const instances = [server.client(), await server.addInstance()];
  await request();
  const answers = await together(20, (index) => verify("wrong", instances[index % 2]));
  expect(answers).toEqual({ otp_invalid: 5, otp_expired: 15 });
  expect((await verify()).body.code).toBe("otp_expired");
});

test("a known and an unknown number get the same answers, also while the gateway is down", async () => {
  vi.spyOn(server.sms, "send").mockRejectedValueOnce(new Error("The gateway is down."));
  const answersFor = async (number: string) => [
    (await request({ phone: number })).text,
    (await verify("wrong", server.client(), number)).text,
    await together(6, () => request({ phone: number })),
  ];
  expect(await answersFor(UNKNOWN)).toEqual(await answersFor(phone));
  expect(server.sms.lastOtp(UNKNOWN)).toBeNull();
});

test("a number gets five codes in a quarter of an hour, and is told how long to wait", async () => {
  expect(await together(6, () => request())).toEqual({ 200: 5, rate_limited: 1 });
  const { status, headers, body } = await request();
  expect(status).toBe(429);
  expect(Number(headers.get("retry-after"))).toBeGreaterThan(10 * 60);
  expect(body.message).toContain("the limit is 5");
  server.clock.offsetMs = 15 * MINUTE_MS;
  expect((await request()).status).toBe(200);
});

test("codes that are used do not count towards the limit", async () => {
  for (let signIn = 0; signIn < 20; signIn += 1) {
    await request();
    expect((await verify()).status).toBe(200);
  }
});

test("wrong guesses are counted against the true address, which only a trusted proxy may name", async () => {
  const behindProxy = await server.addInstance({ trustedProxies: ["127.0.0.1"] });
  const guessFrom = async (address: string, client = server.client()) => {
    const guess = { phone, code: "WRONG" };
    return (await client.post("/auth/invitations/validate", guess, { "x-forwarded-for": address }))
      .status;
  };
  await server.app.get(Throttle).take(WRONG_GUESSES, "127.0.0.1", WRONG_GUESSES.limit - 1);
  expect(await guessFrom("192.0.2.1")).toBe(404);
  expect(await guessFrom("192.0.2.2")).toBe(429);
  expect(await guessFrom("192.0.2.2", behindProxy)).toBe(404);
});

test("addresses in one IPv6 network share a count", async () => {
  const behindProxy = await server.addInstance({ trustedProxies: ["127.0.0.1"] });
  const answers = await together(WRONG_GUESSES.limit + 1, (index) =>
    behindProxy.post(
      "/auth/otp/verify",
      { phone, otp: "wrong" },
      { "x-forwarded-for": `2001:db8::${index}` },
    ),
  );
  expect(answers.rate_limited).toBe(1);
});

test("a code for deletion does not sign in", async () => {
  const codes = server.app.get(OneTimeCodesService);
  const deletion = { phone, purpose: "deletion", address: "127.0.0.1" } as const;
  await codes.sendIfKnown(deletion);
  expect((await verify()).status).toBe(422);
  const otp = server.sms.lastOtp(phone)!;
  expect(await codes.verify({ ...deletion, otp })).toEqual({ invitationHash: null });
});

test("the SMS is in the language asked for, or else the driver's own", async () => {
  await request();
  expect(server.sms.lastTexts.get(phone)).toContain("कोड");
  await request({ phone, language: "ar" });
  expect(server.sms.lastTexts.get(phone)).toContain("رمز");
});

test.each(LANGUAGES)("each %s message is one SMS, whose only number is the code", (language) => {
  for (const message of ["activation", "sign_in", "deletion"] as const) {
    const text = codeMessage(message, language, "012345");
    expect(text.match(/\p{Nd}+/gu)).toEqual(["012345"]);
    expect(text.length).toBeLessThanOrEqual(language === "en" ? 160 : 70);
  }
});

test("no code or token is stored as it was given", async () => {
  const invitation = await server.invite();
  const { session } = await server.activate(invitation);
  await request();
  const stored = (await storedRows(server.database)).join();
  for (const secret of [
    invitation.code,
    `"${server.sms.lastOtp(phone)}"`,
    session.refreshToken.slice(0, 20),
  ]) {
    expect(stored).not.toContain(secret);
  }
});
