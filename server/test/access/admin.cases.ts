import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { certificateFor, fileForm, OFFER, SAMPLES } from "../admin/office";
import { expense, fault, inspection, leave, shiftStart, store } from "../support/records";
import type { AccessCase, AccessCases, Attempt, Scene } from "./scene";

const SECRET = "Known to the company alone";
const RULE = { vehicleType: "car", task: SECRET, everyKm: 5000 };
const ZONES = fileForm(readFileSync(`${SAMPLES}zones.geojson`));

type Stored = (scene: Scene) => Promise<{ id: string }>;

const company = (arrange?: AccessCase["arrange"]): AccessCase => ({ audience: "company", arrange });
const operator = (arrange?: AccessCase["arrange"]): AccessCase => ({
  audience: "operator",
  arrange,
});
const naming = (arrange: (scene: Scene) => Attempt | Promise<Attempt>) =>
  company(async (scene) => ({ ...(await arrange(scene)), namesRecord: true }));
const listing = (stored: Stored) =>
  company(async (scene) => ({ secrets: [(await stored(scene)).id] }));
const actingOn = (stored: Stored, path: string, body?: object) =>
  naming(async (scene) => ({
    path: `/admin/${path.replace(":id", (await stored(scene)).id)}`,
    body,
  }));

const driver: Stored = async ({ owner }) => owner;
const vehicle: Stored = async ({ owner }) => ({ id: owner.vehicleId });
const photo: Stored = async ({ owner }) => ({ id: await owner.upload() });
const key: Stored = ({ admin }) => admin.ok("POST", "/admin/keys", { name: SECRET });
const shift: Stored = async ({ owner }) => store(owner, "shift", await shiftStart(owner));
const item: Stored = ({ owner }) => store(owner, "custodyItem", expense());
const request: Stored = ({ owner }) => store(owner, "request", leave());
const report: Stored = ({ owner }) => store(owner, "faultReport", fault(owner));

const payslip = ({ owner }: Scene) => ({ driverId: owner.id, month: "2026-10", netKwd: "325.750" });
const rating = ({ owner }: Scene) => ({ driverId: owner.id, month: "2026-10", score: 4 });
const work = ({ owner }: Scene) => ({ vehicleId: owner.vehicleId, task: SECRET });

function readingBack(route: string, bodyOf: (scene: Scene) => object, query = "") {
  return company(async (scene) => {
    await scene.admin.ok("PUT", `/admin/${route}`, bodyOf(scene));
    return { path: `/admin/${route}${query}`, secrets: [SECRET] };
  });
}

function importing(titles: string, cells: string) {
  return company(({ owner: { phone } }) => ({
    body: fileForm(`Phone,${titles}\n${phone},${cells}`),
    shown: [phone],
  }));
}

export default {
  "GET /admin/companies": operator(),
  "POST /admin/companies": operator(() => ({ body: { name: "Another" } })),
  "POST /admin/companies/:id/keys": operator(({ owner }) => ({
    path: `/admin/companies/${owner.companyId}/keys`,
    body: { name: "Spare" },
  })),
  "GET /admin/keys": listing(key),
  "POST /admin/keys": company(() => ({ body: { name: "Spare" } })),
  "DELETE /admin/keys/:id": actingOn(key, "keys/:id"),
  "GET /admin/audit": listing(key),

  "GET /admin/drivers": company(),
  "POST /admin/drivers": naming(({ owner: { vehicleId } }) => ({
    body: { fullName: "New", phone: "50001234", vehicleId },
  })),
  "PATCH /admin/drivers/:id": actingOn(driver, "drivers/:id", { phone: "50001234" }),
  "POST /admin/drivers/:id/invitation": actingOn(driver, "drivers/:id/invitation"),
  "POST /admin/drivers/:id/invitation/sms": naming(async ({ admin, owner }) => {
    const { code } = await admin.ok("POST", `/admin/drivers/${owner.id}/invitation`);
    return { path: `/admin/drivers/${owner.id}/invitation/sms`, body: { code } };
  }),
  "POST /admin/drivers/:id/sign-out": actingOn(driver, "drivers/:id/sign-out"),
  "POST /admin/drivers/:id/end": actingOn(driver, "drivers/:id/end"),
  "GET /admin/drivers/:id/cash": actingOn(driver, "drivers/:id/cash"),

  "GET /admin/vehicles": company(),
  "POST /admin/vehicles": company(() => ({
    body: { plate: "1-2", type: "van", currentOdometerKm: 0 },
  })),
  "PATCH /admin/vehicles/:id": actingOn(vehicle, "vehicles/:id", { currentOdometerKm: 0 }),
  "GET /admin/maintenance-rules": readingBack("maintenance-rules", () => RULE),
  "PUT /admin/maintenance-rules": company(async ({ admin }) => {
    await admin.ok("PUT", "/admin/maintenance-rules", RULE);
    return { body: { ...RULE, everyKm: 1 } };
  }),
  "DELETE /admin/maintenance-rules": readingBack(
    "maintenance-rules",
    () => RULE,
    `?vehicleType=car&task=${SECRET}`,
  ),
  "GET /admin/maintenance-records": readingBack("maintenance-records", work),
  "PUT /admin/maintenance-records": naming((scene) => ({ body: work(scene) })),
  "GET /admin/zones": company(async ({ admin }) => {
    await admin.ok("POST", "/admin/imports/zones", ZONES);
    return { secrets: ["Salmiya"] };
  }),
  "DELETE /admin/zones": naming(async ({ admin }) => {
    await admin.ok("POST", "/admin/imports/zones", ZONES);
    return { path: "/admin/zones?name=Salmiya+hub" };
  }),

  "GET /admin/shifts": listing(shift),
  "GET /admin/shifts/:id": actingOn(shift, "shifts/:id"),
  "POST /admin/shifts/:id/odometer/acceptance": actingOn(shift, "shifts/:id/odometer/acceptance", {
    odometerKm: 12_000,
  }),
  "POST /admin/shifts/:id/odometer/correction": actingOn(shift, "shifts/:id/odometer/correction", {
    startOdometerKm: 1,
  }),
  "GET /admin/inspections": listing(({ owner }) => store(owner, "inspection", inspection(owner))),
  "GET /admin/photos/:id": actingOn(photo, "photos/:id"),
  "GET /admin/custody": listing(item),
  "POST /admin/custody/:id/decision": actingOn(item, "custody/:id/decision", {
    status: "approved",
    version: 1,
  }),
  "POST /admin/cash": naming(({ owner }) => ({
    body: { id: randomUUID(), driverId: owner.id, direction: "issued", amountKwd: "5" },
  })),
  "GET /admin/requests": listing(request),
  "POST /admin/requests/:id/decision": actingOn(request, "requests/:id/decision", {
    status: "rejected",
    version: 1,
  }),
  "GET /admin/faults": listing(report),
  "POST /admin/faults/:id/decision": actingOn(report, "faults/:id/decision", {
    status: "closed",
    version: 1,
  }),

  "GET /admin/payslips": readingBack("payslips", payslip, "?month=2026-10"),
  "PUT /admin/payslips": naming((scene) => ({ body: payslip(scene) })),
  "PUT /admin/payslips/pdf": naming((scene) => ({
    path: `/admin/payslips/pdf?${new URLSearchParams(payslip(scene))}`,
    body: fileForm("%PDF-1.7"),
  })),
  "GET /admin/ratings": readingBack("ratings", rating, "?month=2026-10"),
  "PUT /admin/ratings": naming((scene) => ({ body: rating(scene) })),
  "GET /admin/certificates": listing(({ admin, owner }) =>
    admin.ok("POST", "/admin/certificates", certificateFor(owner)),
  ),
  "POST /admin/certificates": naming(({ owner }) => ({ body: certificateFor(owner) })),
  "GET /admin/offers": listing(({ admin }) => admin.ok("POST", "/admin/offers", OFFER)),
  "POST /admin/offers": company(async ({ admin }) => {
    const { id } = await admin.ok("POST", "/admin/offers", OFFER);
    return { body: { ...OFFER, id }, secrets: [id] };
  }),

  "POST /admin/imports/vehicles": company(async ({ owner }) => {
    const { plate } = await owner.ok("GET", "/vehicle");
    return { body: fileForm(`Plate,Type,Odometer\n${plate},truck,0`) };
  }),
  "POST /admin/imports/drivers": importing("Name", "Renamed"),
  "POST /admin/imports/payslips": importing("Month,Net pay", "2026-10,1"),
  "POST /admin/imports/ratings": importing("Month,Score", "2026-10,1"),
  "POST /admin/imports/zones": company(() => ({ body: ZONES })),
  "GET /admin/exports/:kind": company(async (scene) => ({
    path: `/admin/exports/shifts?driverId=${scene.owner.id}`,
    secrets: [(await shift(scene)).id],
  })),
} satisfies AccessCases;
