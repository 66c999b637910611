import { formatFor, type LocaleFormat } from "@driver-shifts/domain/locale-format";
import { LANGUAGES, type Language } from "@driver-shifts/domain/wire/driver";
import { createParamDecorator } from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import Negotiator from "negotiator";
import { z } from "zod";
import { ApiError } from "../http/api-error";
import { ar } from "./wording/ar";
import { bn } from "./wording/bn";
import { en, type Wording } from "./wording/en";
import { hi } from "./wording/hi";
import { ur } from "./wording/ur";

const WORDING: Record<Language, Wording> = { en, ar, ur, hi, bn };
const languageSchema = z.enum(LANGUAGES);
const chosenLanguage = z.object({ lang: languageSchema });

export interface Refusal {
  status: number;
  error: string;
  retryAfterSeconds?: number;
}

/** Speaks to whoever opened a page, in their language. */
export class Visitor {
  readonly words: Wording;
  readonly format: LocaleFormat;

  constructor(readonly language: Language) {
    this.words = WORDING[language];
    this.format = formatFor(language);
  }

  withTime(sentence: string, instant: number): string {
    return sentence.replace(
      "{time}",
      `${this.format.date(instant)} (${this.format.time(instant)})`,
    );
  }

  /** Puts a refusal into words. Any other error is thrown on. */
  explain(error: unknown, now: Date): Refusal {
    if (!(error instanceof ApiError)) throw error;
    const { status, code, details } = error;
    const { retryAfterSeconds } = details;
    if (retryAfterSeconds !== undefined) {
      const until = now.getTime() + retryAfterSeconds * 1000;
      return { status, retryAfterSeconds, error: this.withTime(this.words.rateLimited, until) };
    }
    const sentences: Partial<Record<string, string>> = this.words.errors;
    const sentence = sentences[code];
    if (!sentence) throw error;
    return { status, error: sentence };
  }
}

/** The language is the one in the link or form, or else the browser's. */
export const CurrentVisitor = createParamDecorator((_: unknown, context): Visitor => {
  const { query, body, headers } = context.switchToHttp().getRequest<FastifyRequest>();
  const chosen = chosenLanguage.safeParse(body ?? query).data?.lang;
  const preferred = new Negotiator({ headers }).language(Object.keys(WORDING));
  return new Visitor(chosen ?? languageSchema.catch("en").parse(preferred));
});
