import { readWholeNumber } from "../../../imports/values/numbers";
import { readLanguage, readVehicleType } from "../../../imports/values/words";
import { paged, type Groups } from "../action";
import { date, driver, km, orNone, text, vehicle, word } from "../inputs";
import { invite } from "../transfers";

const SMS = text("--sms", "also text the invitation's code to the driver");
const DETAILS = {
  language: { usage: "--language <language>", help: "ar, en, ur, hi or bn", read: readLanguage },
  residencyExpiry: orNone(date("--residency <date>", "when the residency expires")),
  licenceExpiry: orNone(date("--licence <date>", "when the driving licence expires")),
  vehicleId: orNone(vehicle("--vehicle <vehicle>")),
  sendSms: SMS,
};
const TYPE = { usage: "<type>", help: "motorbike, car, van or truck", read: readVehicleType };
const TASK = text("<task>", 'such as "Oil change"');

export const STAFF_AND_FLEET: Groups = {
  drivers: {
    summary: "Invite drivers and keep their details.",
    actions: {
      list: paged({
        summary: "List drivers.",
        example: "--status invited",
        route: "GET /drivers",
        inputs: {
          status: word("--status <status>", "invited, active or ended"),
          phone: text("--phone <phone>", "only this number"),
        },
        columns: "id phone status plate residencyExpiry licenceExpiry fullName",
      }),
      invite: {
        summary: "Invite a driver. The code is shown this once.",
        example: '"Ravi Kumar" 60001235 --language hi --vehicle 12-34567 --sms',
        route: "POST /drivers",
        inputs: {
          fullName: text("<name>", "the driver's full name"),
          phone: text("<phone>", "Kuwaiti, unless it has a country code"),
          ...DETAILS,
        },
        run: invite,
      },
      reinvite: {
        summary: "Replace a driver's invitation with a new one.",
        example: "60001235 --sms",
        route: "POST /drivers/:id/invitation",
        inputs: { id: driver("<driver>"), sendSms: SMS },
        run: invite,
      },
      change: {
        summary: "Change a driver's details, or assign a vehicle.",
        example: '60001235 --licence "15 Mar 2029" --vehicle 12-34567',
        route: "PATCH /drivers/:id",
        inputs: {
          id: driver("<driver>"),
          fullName: text("--name <name>", "the driver's full name"),
          phone: text("--phone <phone>", "signs the driver out, and gives a code for this number"),
          ...DETAILS,
        },
        run: invite,
      },
      "sign-out": {
        summary: "Sign a driver out on every phone, as when one is lost.",
        example: "60001235",
        route: "POST /drivers/:id/sign-out",
        inputs: { id: driver("<driver>") },
      },
      end: {
        summary: "End an employment. Records made before now can still arrive.",
        example: "60001235",
        route: "POST /drivers/:id/end",
        inputs: { id: driver("<driver>") },
      },
    },
  },
  vehicles: {
    summary: "Keep the fleet.",
    actions: {
      list: { summary: "List vehicles.", example: "", route: "GET /vehicles" },
      add: {
        summary: "Add a vehicle.",
        example: "33-90210 van 84250",
        route: "POST /vehicles",
        inputs: {
          plate: text("<plate>", "such as 12-34567"),
          type: TYPE,
          currentOdometerKm: km("<km>", "the odometer's reading"),
        },
      },
      change: {
        summary: "Change a vehicle, or correct its reading.",
        example: "12-34567 --odometer 12050",
        route: "PATCH /vehicles/:id",
        inputs: {
          id: vehicle("<vehicle>"),
          plate: text("--plate <plate>", "a new plate"),
          type: { ...TYPE, usage: "--type <type>" },
          currentOdometerKm: km("--odometer <km>", "the true reading"),
        },
      },
    },
  },
  maintenance: {
    summary: "Set maintenance rules and record work done.",
    actions: {
      rules: { summary: "List the rules.", example: "", route: "GET /maintenance-rules" },
      "set-rule": {
        summary: "Set how often a type of vehicle needs a task.",
        example: 'car "Oil change" --km 5000 --days 180',
        route: "PUT /maintenance-rules",
        inputs: {
          vehicleType: TYPE,
          task: TASK,
          everyKm: km("--km <km>", "due after this distance"),
          everyDays: { usage: "--days <days>", help: "due after this time", read: readWholeNumber },
        },
      },
      "remove-rule": {
        summary: "Remove a rule.",
        example: 'car "Oil change"',
        route: "DELETE /maintenance-rules",
        inputs: { vehicleType: TYPE, task: TASK },
      },
      record: {
        summary: "Record work done on a vehicle.",
        example: '12-34567 "Oil change" --km 12000',
        route: "PUT /maintenance-records",
        inputs: {
          vehicleId: vehicle("<vehicle>"),
          task: TASK,
          lastDoneKm: km("--km <km>", "the reading then (default: the present one)"),
          lastDoneAt: date("--date <date>", "when it was done (default: today)"),
        },
      },
      list: {
        summary: "List when each task was last done.",
        example: "--vehicle 12-34567",
        route: "GET /maintenance-records",
        inputs: { vehicleId: vehicle("--vehicle <vehicle>") },
        columns: "plate lastDoneKm lastDoneAt task",
      },
    },
  },
  zones: {
    summary: 'See and remove zones. "import zones" adds them.',
    actions: {
      list: { summary: "List zones.", example: "", route: "GET /zones", columns: "name nameAr" },
      remove: {
        summary: "Remove a zone.",
        example: '"Salmiya hub"',
        route: "DELETE /zones",
        inputs: { name: text("<name>", "the zone's name") },
        columns: "name nameAr",
      },
    },
  },
};
