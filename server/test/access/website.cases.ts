import { CompanyActs } from "../support/company-acts";
import type { AccessCase, AccessCases } from "./scene";

const audience = "public";

const asksForOwnersDeletion: AccessCase = {
  audience,
  arrange: ({ server, owner: { phone } }) => ({
    body: new URLSearchParams({ wish: "request", phone, otp: server.sms.lastOtp(phone)! }),
    shown: [phone],
  }),
};

export default {
  "GET /privacy": { audience },
  "GET /website/:name": { audience, arrange: () => ({ path: "/website/style.css" }) },
  "GET /verify": { audience },
  "GET /verify/:code": {
    audience,
    arrange: async ({ server, owner }) => {
      const { id, pdfKey, fullName, verificationCode } = await new CompanyActs(
        server,
      ).issueCertificate(owner);
      return { path: `/verify/${verificationCode}`, shown: [fullName], secrets: [id, pdfKey] };
    },
  },
  "GET /account/deletion": { audience },
  "GET /account/deletion/confirm": { audience },
  "POST /account/deletion": asksForOwnersDeletion,
  "POST /account/deletion/confirm": asksForOwnersDeletion,
} satisfies AccessCases;
