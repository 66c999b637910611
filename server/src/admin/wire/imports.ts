import { month, name } from "@driver-shifts/domain/wire/values";
import { z } from "zod";
import { ENCODINGS } from "../../imports/file-text";
import { DATE_ORDERS } from "../../imports/values/dates";
import { invitedEmployeeSchema } from "./drivers";

export const importQuerySchema = z.strictObject({
  dryRun: z.stringbool().default(false).describe("Check the file and count, but store nothing."),
});
export type ImportQuery = z.output<typeof importQuerySchema>;

export const tableQuerySchema = importQuerySchema.extend({
  dateOrder: z.enum(DATE_ORDERS).optional().describe("How to read a date such as 03/04/2027."),
  encoding: z.enum(ENCODINGS).optional().describe("Of a CSV file. The default is UTF-8."),
  sheet: name.optional().describe("The sheet to read, when several have the columns."),
});
export type TableQuery = z.output<typeof tableQuerySchema>;

export const driverTableQuerySchema = tableQuerySchema.extend({
  newCodes: z.stringbool().default(false).describe("Replace codes that are still unused."),
});
export type DriverTableQuery = z.output<typeof driverTableQuerySchema>;

export const monthlyTableQuerySchema = tableQuerySchema.extend({
  month: month.optional().describe("For a file that has no column of months."),
});
export type MonthlyTableQuery = z.output<typeof monthlyTableQuerySchema>;

export const importReportSchema = z.object({
  dryRun: z.boolean(),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  notes: z.array(z.string()).describe("What the file held that was not used."),
  invitations: z
    .array(
      invitedEmployeeSchema.pick({
        id: true,
        fullName: true,
        phone: true,
        code: true,
        codeExpiresAt: true,
      }),
    )
    .optional()
    .describe("The codes that this import made, shown this once."),
});
export type ImportReport = z.output<typeof importReportSchema>;
export type ImportOutcome = Omit<ImportReport, "dryRun" | "notes"> & { notes?: string[] };
