import { DAY_MS } from "@driver-shifts/domain/calendar";
import { signInSchema } from "@driver-shifts/domain/wire/account";
import { eq } from "drizzle-orm";
import { describe, expect, test, vi } from "vitest";
import { InvitationsService } from "../../src/accounts/invitations.service";
import { drivers, people } from "../../src/database/schema/people";
import { CompanyActs } from "../support/company-acts";
import { testServer, type TestDriver } from "../support/test-server";

const server = testServer();
const company = new CompanyActs(server);

const validate = (body: object) => server.client().post("/auth/invitations/validate", body);
const verify = (phone: string, otp = server.sms.lastOtp(phone)) =>
  server.client().post("/auth/otp/verify", { phone, otp });

async function signInByPhone(phone: string) {
  await server.client().ok("POST", "/auth/otp/request", { phone });
  return verify(phone);
}

async function reinvite(id: string, phone: string) {
  await server.database.update(drivers).set({ phone }).where(eq(drivers.id, id));
  const [invitation] = await server.app.get(InvitationsService).invite([{ id, phone }]);
  return { code: invitation.code, phone };
}

describe("an invitation", () => {
  test("signs the driver in, however its code and number are typed", async () => {
    const { code, phone, driverId } = await server.invite({ phone: "+96550001234" });
    const typed = ` ${code.slice(0, 4)}-${code.slice(4).toLowerCase()}`;
    expect((await validate({ code: typed, phone: "٥٠٠٠ ١٢٣٤" })).body).toEqual({
      resendAfterSeconds: 30,
    });
    const { body } = await verify("00965 5000-1234", server.sms.lastOtp(phone));
    expect(signInSchema.parse(body).driver).toMatchObject({
      id: driverId,
      phone,
      offersConsent: false,
    });
  });

  test("is refused with a wrong code, another's number or no number, and sends nothing", async () => {
    const [{ code, phone }, other] = [await server.invite(), await server.invite()];
    const invalid = { status: 404, body: { code: "invitation_invalid" } };
    expect(await validate({ code: "WRONG", phone })).toMatchObject(invalid);
    expect(await validate({ code, phone: other.phone })).toMatchObject(invalid);
    expect((await validate({ code, phone: "123" })).body.code).toBe("phone_invalid");
    expect(server.sms.lastTexts.size).toBe(0);
  });

  test("expires after 14 days", async () => {
    const invitation = await server.invite();
    server.clock.offsetMs = 13 * DAY_MS;
    expect((await validate(invitation)).status).toBe(200);
    server.clock.offsetMs = 14 * DAY_MS;
    expect(await validate(invitation)).toMatchObject({
      status: 410,
      body: { code: "invitation_expired" },
    });
  });

  test("works once, and a driver who missed the reply signs in by phone", async () => {
    const invitation = await server.invite();
    await server.activate(invitation);
    expect(await validate(invitation)).toMatchObject({
      status: 410,
      body: { code: "invitation_used" },
    });
    expect((await signInByPhone(invitation.phone)).body.driver.id).toBe(invitation.driverId);
  });

  test("that is replaced takes its texted code with it", async () => {
    const invitation = await server.invite();
    await validate(invitation);
    await reinvite(invitation.driverId, invitation.phone);
    expect((await verify(invitation.phone)).body.code).toBe("invitation_invalid");
  });

  test("cannot be skipped by signing in with the number", async () => {
    const { phone } = await server.invite();
    await server.client().ok("POST", "/auth/otp/request", { phone });
    expect(server.sms.lastOtp(phone)).toBeNull();
  });

  test("outlives a failure of the SMS gateway", async () => {
    const invitation = await server.invite();
    vi.spyOn(server.sms, "send").mockRejectedValueOnce(new Error("The gateway is down."));
    expect(await validate(invitation)).toMatchObject({ status: 502, body: { code: "sms_failed" } });
    expect((await server.activate(invitation)).id).toBe(invitation.driverId);
  });
});

describe("a person", () => {
  async function withCareer(driver: TestDriver) {
    await driver.ok("PUT", "/driver/consent", { offersConsent: true });
    await company.offerJob(driver);
    return company.issueCertificate(driver);
  }

  test("keeps certificates and consent at a new company, where the number then signs in", async () => {
    const first = await server.addDriver();
    const { id } = await withCareer(first);
    const second = await server.addDriver({ phone: first.phone });
    expect(second.session.driver.offersConsent).toBe(true);
    expect(await second.ok("GET", "/certificates")).toMatchObject([{ id }]);
    expect((await signInByPhone(first.phone)).body.driver.id).toBe(second.id);
  });

  test("is not drawn into another company by its invitation while signing in", async () => {
    const { id, phone } = await server.addDriver();
    await server.client().ok("POST", "/auth/otp/request", { phone });
    const ownCode = server.sms.lastOtp(phone);
    await validate(await server.invite({ phone }));
    expect((await verify(phone, ownCode)).body.driver.id).toBe(id);
  });

  test("is not taken over by an employer who moves the employment to its own number", async () => {
    const earlier = await server.addDriver();
    await withCareer(earlier);
    const current = await server.addDriver({ phone: earlier.phone });
    await company.issueCertificate(current);

    const taker = await server.activate(await reinvite(current.id, "+96599999999"));
    expect(taker.session.driver).toMatchObject({ id: current.id, offersConsent: false });
    await taker.ok("PUT", "/driver/consent", { offersConsent: true });
    expect(await taker.ok("GET", "/certificates")).toEqual([]);
    expect(await taker.ok("GET", "/job-offers")).toEqual([]);

    expect((await current.get("/shifts")).status).toBe(401);
    expect((await signInByPhone(earlier.phone)).body.driver.id).toBe(earlier.id);
    expect(await earlier.ok("GET", "/certificates")).toHaveLength(2);
  });

  test("with one employer keeps its certificates on a new number, and nothing under the old", async () => {
    const driver = await server.addDriver();
    const { id } = await company.issueCertificate(driver);
    const invitation = await reinvite(driver.id, "+96599999999");
    expect((await signInByPhone(driver.phone)).status).toBe(422);

    const moved = await server.activate(invitation);
    expect(await moved.ok("GET", "/certificates")).toMatchObject([{ id }]);
    expect(await server.database.select().from(people)).toMatchObject([{ phone: "+96599999999" }]);
  });
});
