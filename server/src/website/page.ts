import type { Fact } from "@driver-shifts/domain/certificate-wording";
import { MAX_NAME_LENGTH } from "@driver-shifts/domain/limits";
import { directionOf, LANGUAGE_NAMES } from "@driver-shifts/domain/locale-format";
import { LANGUAGES } from "@driver-shifts/domain/wire/driver";
import { Eta } from "eta";
import type { FastifyReply } from "fastify";
import { join } from "node:path";
import { z } from "zod";
import { ASSETS_FOLDER } from "../package-paths";
import type { Refusal, Visitor } from "./visitor";

export const WEBSITE_FOLDER = join(ASSETS_FOLDER, "website");
export const PATHS = { verify: "/verify", deletion: "/account/deletion", privacy: "/privacy" };

/** Whatever a field holds is read, so that the answer is the form with its error rather than JSON. */
export const typedText = z.string().max(MAX_NAME_LENGTH).catch("");

interface Form {
  method: "get" | "post";
  action: string;
  hidden?: Record<string, string>;
  choice?: { name: string; question: string; options: Record<string, string>; value?: string };
  /** The one text field, with its input's attributes. */
  field: { label: string; attributes: Record<string, string> };
  button: string;
  isDestructive?: boolean;
}

/** What assets/website/page.eta shows. The template escapes every value. */
export interface Page {
  /** Where the language switch leads. */
  path: string;
  title: string;
  intro?: string;
  success?: string;
  certificate?: Fact[];
  form?: Form;
  /** Shown beside the form's field. */
  refusal?: Refusal;
  next?: { path: string; label: string };
  sections?: { heading: string; points: string[] }[];
}

const templates = new Eta({ views: WEBSITE_FOLDER, cache: true });

export function sendPage(reply: FastifyReply, { language, words }: Visitor, page: Page): void {
  const html = templates.render("page", {
    ...page,
    language,
    direction: directionOf(language),
    languagesLabel: words.language,
    languages: LANGUAGES.map((each) => ({ language: each, name: LANGUAGE_NAMES[each] })),
    links: (["verify", "deletion", "privacy"] as const).map((name) => ({
      path: PATHS[name],
      label: words[name].title,
    })),
  });
  const { status = 200, retryAfterSeconds } = page.refusal ?? {};
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  reply.status(status).type("text/html; charset=utf-8").send(html);
}
