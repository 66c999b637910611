/** Custody items, faults and requests are the driver's to change until the company acts on them. */
export function isEditable({ status }: { status: string }): boolean {
  return status === "pending" || status === "open";
}
