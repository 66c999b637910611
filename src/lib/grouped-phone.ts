/** A Kuwaiti number as it is written there: +965 5000 1234. Others stay as they are. */
export function groupedPhone(phone: string): string {
  return phone.replace(/^(\+965)?(\d{4})(\d{4})$/, "$1\u00a0$2\u00a0$3").trim();
}
