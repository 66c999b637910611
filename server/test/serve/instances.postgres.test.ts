import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { Client, photoForm, somePhoto, together } from "../support/client";
import { POSTGRES_URL } from "../support/databases";
import { Deployment } from "../support/deployment";
import { expense } from "../support/records";

const PHONES = 8;
const EXPENSES_EACH = 20;

test("with one of two instances killed under load, nothing is lost or doubled", async () => {
  await using deployment = await Deployment.prepare(POSTGRES_URL);
  const [doomed, survivor] = await Promise.all([deployment.start(), deployment.start()]);
  const adminKey = await deployment.addCompany();
  const drivers = await Promise.all(
    Array.from({ length: PHONES }, () => deployment.addDriver(adminKey)),
  );

  let turn = 0;
  let unanswered = 0;
  /** Like a phone behind a load balancer: each try goes to the next instance. */
  async function deliver(token: string, path: string, body: unknown) {
    const headers = { "idempotency-key": randomUUID() };
    for (;;) {
      if ((turn += 1) === PHONES * EXPENSES_EACH) void doomed.kill();
      const { url } = turn % 2 ? doomed : survivor;
      const reply = await new Client(url, token).post(path, body, headers).catch(() => null);
      if (reply) return expect([200, 409], reply.text).toContain(reply.status);
      unanswered += 1;
    }
  }

  await Promise.all(
    drivers.map(async ({ token }) => {
      const receipts = new Map<string, Buffer>();
      while (receipts.size < EXPENSES_EACH) {
        const [receiptPhotoId, bytes] = [randomUUID(), somePhoto(20_000)];
        const payload = expense({ receiptPhotoId });
        await deliver(token, "/media", photoForm(receiptPhotoId, "receipt", bytes));
        await deliver(token, "/sync", {
          entity: "custodyItem",
          entityId: payload.id,
          op: "create",
          payload,
        });
        receipts.set(payload.id, bytes);
      }

      const phone = new Client(survivor.url, token);
      const stored = await phone.ok("GET", "/custody");
      expect(stored.map(({ id }) => id).sort()).toEqual([...receipts.keys()].sort());
      for (const { id, receiptPhotoId } of stored) {
        expect((await phone.get(`/files/${receiptPhotoId}`)).bytes.equals(receipts.get(id))).toBe(
          true,
        );
      }
    }),
  );
  expect(unanswered).toBeGreaterThan(0);
});

test("a code's tries and the throttles are counted across instances", async () => {
  await using deployment = await Deployment.prepare(POSTGRES_URL);
  const instances = await Promise.all([deployment.start(), deployment.start()]);
  const either = (index: number) => new Client(instances[index % 2].url);
  const { phone } = await deployment.addDriver(await deployment.addCompany());
  const ask = (index: number) => either(index).post("/auth/otp/request", { phone });
  const verify = (otp: string) => (index: number) =>
    either(index).post("/auth/otp/verify", { phone, otp });

  await ask(0);
  expect(await together(4, verify(await deployment.takeOtp(phone)))).toEqual({
    200: 1,
    otp_expired: 3,
  });

  await ask(1);
  expect(await together(12, verify("wrong"))).toEqual({ otp_invalid: 5, otp_expired: 7 });
  expect(await together(2, verify(await deployment.takeOtp(phone)))).toEqual({ otp_expired: 2 });

  const forAnother = (index: number) =>
    either(index).post("/auth/otp/request", { phone: "55550000" });
  expect(await together(12, forAnother)).toEqual({ 200: 5, rate_limited: 7 });
  expect(await together(70, (index) => either(index).get("/verify/ABCDEFGHJK"))).toEqual({
    404: 60,
    429: 10,
  });
});
