import { readWholeNumber } from "../../../imports/values/numbers";
import { once, paged, type Action, type Groups } from "../action";
import { amount, driver, id, km, SCOPE, text, word } from "../inputs";

const NOTE = text("--note <text>", "shown to the driver");

function decision(path: string, status: string, summary: string, note = ""): Action {
  const help = "the version that you saw in the list, so that a later edit is not decided unseen";
  return {
    summary,
    example: note ? `ID 1 --note "${note}"` : "ID 1",
    route: `POST /${path}/:id/decision`,
    fixed: { status },
    inputs: {
      id: id("<id>"),
      version: { usage: "<version>", help, read: readWholeNumber },
      note: NOTE,
    },
  };
}

function cashMove(direction: string, summary: string): Action {
  return once({
    summary,
    example: '50001234 25.500 --note "Fuel float"',
    route: "POST /cash",
    fixed: { direction },
    inputs: { driverId: driver("<driver>"), amountKwd: amount("<amount>"), note: NOTE },
    columns: "id driverName direction amountKwd createdAt",
  });
}

export const RECORDS: Groups = {
  shifts: {
    summary: "Review shifts, their flags and their readings.",
    actions: {
      list: paged({
        summary: "List shifts.",
        example: "--day 2026-10-14 --flag any",
        route: "GET /shifts",
        inputs: {
          ...SCOPE,
          status: word("--status <status>", "active or closed"),
          flag: word("--flag <flag>", '"any", or one such as outside_zone or odometer_jump'),
        },
        columns: "id startAt endAt plate startOdometerKm endOdometerKm orderCount flags driverName",
      }),
      show: {
        summary: "Show all of one shift, with its photos' ids.",
        example: "SHIFT_ID",
        route: "GET /shifts/:id",
        inputs: { id: id("<id>") },
      },
      accept: {
        summary: "Accept an odometer jump, which raises the vehicle's reading.",
        example: "SHIFT_ID 13500",
        route: "POST /shifts/:id/odometer/acceptance",
        inputs: {
          id: id("<id>"),
          odometerKm: km("<km>", "the shift's last reading, as you saw it"),
        },
      },
      correct: {
        summary: "Correct a shift's readings. The driver's own are kept beside them.",
        example: "SHIFT_ID --end 12140",
        route: "POST /shifts/:id/odometer/correction",
        inputs: {
          id: id("<id>"),
          startOdometerKm: km("--start <km>", "the true start reading"),
          endOdometerKm: km("--end <km>", "the true end reading"),
        },
      },
    },
  },
  cash: {
    summary: "Issue cash to drivers and take it back.",
    actions: {
      issue: cashMove("issued", "Issue cash to a driver."),
      "take-back": cashMove("returned", "Take cash back from a driver."),
      balance: {
        summary: "Show the cash that a driver holds.",
        example: "50001234",
        route: "GET /drivers/:id/cash",
        inputs: { id: driver("<driver>") },
      },
    },
  },
  custody: {
    summary: "Decide on expenses and supplies.",
    actions: {
      list: paged({
        summary: "List cash, supplies and expenses.",
        example: "--status pending",
        route: "GET /custody",
        inputs: {
          ...SCOPE,
          status: word("--status <status>", "pending, approved or rejected"),
          kind: word("--kind <kind>", "cash, supply or expense"),
        },
        columns:
          "id version status createdAt driverName what=direction|category|itemName amount=amountKwd|quantity receiptPhotoId note",
      }),
      approve: decision("custody", "approved", "Approve an expense or a supply."),
      reject: decision("custody", "rejected", "Reject an expense or a supply.", "No receipt"),
    },
  },
  requests: {
    summary: "Decide on advances, leave and permissions.",
    actions: {
      list: paged({
        summary: "List requests.",
        example: "--status pending",
        route: "GET /requests",
        inputs: {
          ...SCOPE,
          status: word("--status <status>", "pending, approved, rejected or cancelled"),
        },
        columns:
          "id version status driverName type amountKwd from=fromDate|fromTime to=toDate|toTime reason",
      }),
      approve: decision("requests", "approved", "Approve a request."),
      reject: decision("requests", "rejected", "Reject a request.", "Ask again after Eid"),
    },
  },
  faults: {
    summary: "Follow fault reports.",
    actions: {
      list: paged({
        summary: "List fault reports.",
        example: "--status open",
        route: "GET /faults",
        inputs: { ...SCOPE, status: word("--status <status>", "open, in_repair or closed") },
        columns: "id version status createdAt plate severity driverName description photoIds",
      }),
      repair: decision("faults", "in_repair", "Mark a fault as in repair.", "Garage on Sunday"),
      close: decision("faults", "closed", "Close a fault."),
    },
  },
  inspections: {
    summary: "See vehicle inspections.",
    actions: {
      list: paged({
        summary: "List inspections.",
        example: "--month 2026-10",
        route: "GET /inspections",
        inputs: SCOPE,
        columns: "createdAt plate driverName failed photoIds",
      }),
    },
  },
};
