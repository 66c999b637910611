import { paged, type Groups } from "../action";
import { id, text } from "../inputs";

const HOLDER = text("<name>", "who will hold the key");

export const ACCESS: Groups = {
  audit: {
    summary: "See who changed what.",
    actions: {
      list: paged({
        summary: "List the company's changes.",
        example: "--limit 20",
        route: "GET /audit",
        inputs: { subjectId: id("--subject <id>", "only those of one driver, vehicle or record") },
        columns: "createdAt keyName action subjectId details",
      }),
    },
  },
  keys: {
    summary: "Issue and revoke administrators' keys.",
    actions: {
      list: { summary: "List the company's keys.", example: "", route: "GET /keys" },
      issue: {
        summary: "Issue a key. It is shown this once.",
        example: '"Mariam in payroll"',
        route: "POST /keys",
        inputs: { name: HOLDER },
        columns: "id name key",
      },
      revoke: {
        summary: "Revoke a key, at once and for good.",
        example: "KEY_ID",
        route: "DELETE /keys/:id",
        inputs: { id: id("<id>") },
      },
    },
  },
  companies: {
    summary: "Create companies, with the operator's key.",
    actions: {
      list: { summary: "List the companies.", example: "", route: "GET /companies" },
      create: {
        summary: "Create a company and its first key, which is shown this once.",
        example: '"Gulf Deliveries" --admin Mariam',
        route: "POST /companies",
        inputs: {
          name: text("<name>", "as drivers and certificates will show it"),
          keyName: text("--admin <name>", HOLDER.help),
        },
      },
      "issue-key": {
        summary: "Issue a key to a company that has lost its own.",
        example: "COMPANY_ID Mariam",
        route: "POST /companies/:id/keys",
        inputs: { id: id("<id>"), name: HOLDER },
        columns: "id name key",
      },
    },
  },
};
