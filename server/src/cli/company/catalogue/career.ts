import { addDays, startOfKuwaitDay } from "@driver-shifts/domain/calendar";
import { readDay } from "../../../imports/values/dates";
import { readScore } from "../../../imports/values/numbers";
import { once, paged, type Groups } from "../action";
import { call } from "../api";
import { amount, date, driver, file, month, SCOPE, text } from "../inputs";

const BY_MONTH_OR_DRIVER = { month: SCOPE.month, driverId: SCOPE.driverId };
const DRIVER_AND_MONTH = { driverId: driver("<driver>"), month: month("<month>") };
const ROLE = text("<role>", 'such as "Van driver"');

function endOfDay(typed: string): string {
  return new Date(startOfKuwaitDay(addDays(readDay(typed), 1)) - 1).toISOString();
}

export const CAREER: Groups = {
  payslips: {
    summary: "Issue payslips.",
    actions: {
      list: {
        summary: "List a month's or a driver's payslips.",
        example: "--month 2026-10",
        route: "GET /payslips",
        inputs: BY_MONTH_OR_DRIVER,
        columns: "month netKwd ownPdf driverName",
      },
      issue: {
        summary: "Issue a month's payslip, or replace it.",
        example: "50001234 2026-10 325.750",
        route: "PUT /payslips",
        inputs: {
          ...DRIVER_AND_MONTH,
          netKwd: amount("<net>"),
          file: file("--pdf <file>", "the company's own PDF (default: the server makes one)"),
        },
        run: (route, values) => call(values.file ? `${route}/pdf` : route, values),
        columns: "driverName month netKwd ownPdf",
      },
    },
  },
  ratings: {
    summary: "Rate drivers each month.",
    actions: {
      list: {
        summary: "List a month's or a driver's ratings.",
        example: "--month 2026-10",
        route: "GET /ratings",
        inputs: BY_MONTH_OR_DRIVER,
        columns: "month score driverName comment",
      },
      give: {
        summary: "Give a month's rating, or replace it.",
        example: '50001234 2026-10 5 --comment "Always on time"',
        route: "PUT /ratings",
        inputs: {
          ...DRIVER_AND_MONTH,
          score: { usage: "<score>", help: "from 1 to 5", read: readScore },
          comment: text("--comment <text>", "shown to the driver"),
        },
        columns: "driverName month score comment",
      },
    },
  },
  certificates: {
    summary: "Issue experience certificates.",
    actions: {
      list: {
        summary: "List the certificates that the company has issued.",
        example: "--driver 50001234",
        route: "GET /certificates",
        inputs: { driverId: SCOPE.driverId },
        columns: "verificationCode fromDate toDate role fullName",
      },
      issue: {
        summary: "Issue a certificate. It is then the driver's, and cannot be taken back.",
        example: '50001234 "Van driver" 2024-02-01 2026-10-31',
        route: "POST /certificates",
        inputs: {
          driverId: driver("<driver>"),
          role: ROLE,
          fromDate: date("<from>", "the first day"),
          toDate: date("<to>", "the last day"),
        },
        columns: "fullName role fromDate toDate verificationCode verificationUrl",
      },
    },
  },
  offers: {
    summary: "Offer jobs to other companies' drivers.",
    actions: {
      list: paged({
        summary: "List the offers sent, and who has accepted.",
        example: "",
        route: "GET /offers",
        columns: "createdAt expiresAt salaryKwd role acceptedBy",
      }),
      send: once({
        summary: "Send an offer to every driver elsewhere who has consented to offers.",
        example: '"Van driver" 280 2040-01-31 --message "Housing included"',
        route: "POST /offers",
        inputs: {
          role: ROLE,
          salaryKwd: amount("<salary>"),
          expiresAt: { usage: "<until>", help: "the last day to accept it", read: endOfDay },
          message: text("--message <text>", "shown with the offer"),
        },
      }),
    },
  },
};
