import { sessions } from "../../src/database/schema/access";
import { ratings } from "../../src/database/schema/career";
import { maintenanceRecords, maintenanceRules } from "../../src/database/schema/fleet";
import { people } from "../../src/database/schema/people";
import { photoForm } from "../support/client";
import { CompanyActs } from "../support/company-acts";
import { expense, fault, inspection, leave, shiftStart, store } from "../support/records";
import type { TestDriver } from "../support/test-server";
import type { AccessCase, AccessCases } from "./scene";

const SECRET = "Known to the owner alone";

const open = (arrange?: AccessCase["arrange"]): AccessCase => ({ audience: "public", arrange });
const own = (arrange?: AccessCase["arrange"]): AccessCase => ({ audience: "driver", arrange });

function listOf(
  entity: string,
  payloadOf: (owner: TestDriver) => { id: string } | Promise<{ id: string }>,
) {
  return own(async ({ owner }) => ({
    secrets: [(await store(owner, entity, await payloadOf(owner))).id],
  }));
}

export default {
  "GET /health": open(),
  "GET /ready": open(),
  "GET /openapi.json": open(),
  "POST /auth/invitations/validate": open(({ owner: { phone } }) => ({
    body: { phone, code: "GUESS" },
  })),
  "POST /auth/otp/request": open(({ owner: { phone } }) => ({ body: { phone } })),
  "POST /auth/otp/verify": open(({ server, owner: { phone } }) => ({
    body: { phone, otp: server.sms.lastOtp(phone) },
  })),
  "POST /auth/refresh": open(({ owner }) => ({ body: { refreshToken: owner.token } })),
  "POST /auth/logout": open(({ owner }) => ({ body: { refreshToken: owner.token } })),

  "GET /driver": own(),
  "PATCH /driver": own(({ owner }) => ({ body: { id: owner.id, language: "ur" } })),
  "PUT /driver/consent": own(({ owner }) => ({ body: { id: owner.id, offersConsent: true } })),
  "POST /driver/deletion": own(),
  "DELETE /driver/deletion": own(async ({ owner }) => ({
    secrets: [(await owner.ok("POST", "/driver/deletion")).deletionRequestedAt],
  })),
  "GET /driver/other-sessions": own(async ({ server }) => ({
    secrets: (await server.database.select().from(sessions)).map(({ id }) => id),
  })),
  "DELETE /driver/other-sessions": own(),

  "POST /media": own(async ({ owner }) => ({
    body: photoForm(await owner.upload(), "slip"),
    namesRecord: true,
  })),
  "GET /files/:key": own(async ({ owner }) => ({
    path: `/files/${await owner.upload()}`,
    namesRecord: true,
  })),
  "POST /sync": own(async ({ owner }) => {
    const { id } = await store(owner, "custodyItem", expense({ note: SECRET }));
    const body = { entity: "custodyItem", entityId: id, op: "update", payload: expense({ id }) };
    return { body, namesRecord: true, secrets: [SECRET] };
  }),

  "GET /shifts": listOf("shift", shiftStart),
  "GET /custody": listOf("custodyItem", () => expense()),
  "GET /custody/balance": listOf("custodyItem", () => expense()),
  "GET /faults": listOf("faultReport", fault),
  "GET /inspections": listOf("inspection", inspection),
  "GET /requests": listOf("request", () => leave()),

  "GET /vehicle": own(),
  "GET /zones": own(async ({ server, owner }) => {
    await new CompanyActs(server).setZone(owner, SECRET);
    return { companySecrets: [SECRET] };
  }),
  "GET /maintenance-rules": own(async ({ server, owner: { companyId } }) => {
    await server.database
      .insert(maintenanceRules)
      .values({ companyId, vehicleType: "car", task: SECRET, everyKm: 5000 });
    return { companySecrets: [SECRET] };
  }),
  "GET /maintenance-records": own(async ({ server, owner: { vehicleId } }) => {
    await server.database
      .insert(maintenanceRecords)
      .values({ vehicleId, task: SECRET, lastDoneKm: 7000, lastDoneAt: "2026-01-01" });
    return { secrets: [SECRET] };
  }),

  "GET /payslips": own(async ({ server, owner }) => ({
    secrets: [(await new CompanyActs(server).issuePayslip(owner)).pdfKey],
  })),
  "GET /ratings": own(async ({ server, owner }) => {
    await server.database
      .insert(ratings)
      .values({ driverId: owner.id, month: "2026-10", score: 4, comment: SECRET });
    return { secrets: [SECRET] };
  }),
  "GET /certificates": own(async ({ server, owner }) => ({
    secrets: [(await new CompanyActs(server).issueCertificate(owner)).verificationCode],
  })),
  "GET /job-offers": own(async ({ server, owner }) => {
    await server.database.update(people).set({ offersConsent: true });
    return { secrets: [(await new CompanyActs(server).offerJob(owner)).id] };
  }),
} satisfies AccessCases;
