// Browsers give `crypto.randomUUID` only to HTTPS and localhost, and the demo can be opened over a LAN.
export { v4 as newId } from "uuid";
