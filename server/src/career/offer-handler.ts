import {
  offerAnswerSchema,
  type JobOffer,
  type OfferAnswer,
} from "@driver-shifts/domain/wire/career";
import { and, eq } from "drizzle-orm";
import { jobOffers } from "../database/schema/career";
import { notFound, refusal } from "../http/api-error";
import { madeAt, type RecordHandler } from "../sync/record-handler";
import { readOffers } from "./offers";

interface Found {
  status: JobOffer["status"];
  /** Absent while consent is off. */
  shown: JobOffer | undefined;
}

/** An offer is the person's, so it can be answered after an employment has ended. */
export const offerHandler: RecordHandler<OfferAnswer, Found> = {
  schema: offerAnswerSchema,
  needsOf: () => ({}),
  toWire: ({ shown, status }) => (shown ? { ...shown, status } : null),

  async find(transaction, { entityId, driver }) {
    const isNamed = and(eq(jobOffers.id, entityId), eq(jobOffers.personId, driver.personId));
    const [offer] = await transaction.select().from(jobOffers).where(isNamed).for("update");
    const [shown] = await readOffers(transaction, driver.personId, isNamed);
    return offer && { status: offer.status, shown };
  },

  create() {
    throw notFound("The offer");
  },

  update({ shown, status: storedStatus }, { id, status }, change) {
    if (storedStatus === status) return null;
    if (!shown) throw refusal("consent_off", "Job offers are turned off.");
    if (storedStatus !== "new") {
      throw refusal("changed_elsewhere", `This offer was already ${storedStatus}.`);
    }
    if (Date.parse(madeAt(change)) >= Date.parse(shown.expiresAt)) {
      throw refusal("offer_expired", "This offer has expired.");
    }
    return async (transaction) => {
      await transaction.update(jobOffers).set({ status }).where(eq(jobOffers.id, id));
      return { shown, status };
    };
  },
};
