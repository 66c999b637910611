import type { ListRecord } from "@/services/reads/resources";
import type { StandIn } from "../../support/stand-in";

const PATHS = {
  shifts: "/shifts?",
  expenses: "/custody?kind=expense&",
  supplies: "/custody?kind=supply&",
  faults: "/faults?",
  inspections: "/inspections?",
  requests: "/requests?",
};
export type List = keyof typeof PATHS;
export const LISTS = Object.keys(PATHS) as List[];

/** As the company's admin API has them, newest first. */
export function companyRecords<Name extends List>(server: StandIn, list: Name, driverId?: string) {
  const query = new URLSearchParams({ limit: "500", ...(driverId && { driverId }) });
  return server.admin<ListRecord<Name>[]>("GET", PATHS[list] + query);
}

export function decide(
  server: StandIn,
  list: List,
  { id, version }: { id: string; version: number },
  status: string,
) {
  return server.admin("POST", `${PATHS[list].split("?")[0]}/${id}/decision`, { status, version });
}
