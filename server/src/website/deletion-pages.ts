import { DELETION_GRACE_DAYS } from "@driver-shifts/domain/limits";
import { leftToRight } from "@driver-shifts/domain/locale-format";
import { z } from "zod";
import { PATHS, typedText, type Page } from "./page";
import type { Refusal, Visitor } from "./visitor";

export const deletionFormSchema = z.object({
  wish: z.enum(["request", "cancel"]),
  phone: typedText,
  otp: typedText,
});
export type DeletionForm = z.output<typeof deletionFormSchema>;

const path = PATHS.deletion;

export function phonePage(
  { words, format }: Visitor,
  typed?: DeletionForm,
  refusal?: Refusal,
): Page {
  const { title, intro, question, request, cancel, phone, send } = words.deletion;
  return {
    path,
    title,
    intro: intro.replace("{days}", format.number(DELETION_GRACE_DAYS)),
    refusal,
    form: {
      method: "post",
      action: path,
      choice: { name: "wish", question, options: { request, cancel }, value: typed?.wish },
      field: {
        label: phone,
        attributes: { name: "phone", type: "tel", autocomplete: "tel", value: typed?.phone ?? "" },
      },
      button: send,
    },
    // What is erased, and what stays.
    sections: words.privacy.sections.slice(-2),
  };
}

export function codePage(
  { words }: Visitor,
  { wish, phone, otp }: DeletionForm,
  refusal?: Refusal,
): Page {
  const { title, sent, again } = words.deletion;
  return {
    path,
    title,
    intro: sent.replace("{phone}", () => leftToRight(phone)),
    refusal,
    form: {
      method: "post",
      action: `${path}/confirm`,
      hidden: { wish, phone },
      field: {
        label: words.deletion.otp,
        attributes: {
          name: "otp",
          inputmode: "numeric",
          autocomplete: "one-time-code",
          value: otp,
        },
      },
      button: words.deletion[wish],
      isDestructive: wish === "request",
    },
    next: { path, label: again },
  };
}

/** `erasedAt` is null when the account stays. */
export function outcomePage(visitor: Visitor, erasedAt: number | null): Page {
  const { title, requested, cancelled, cancel } = visitor.words.deletion;
  return erasedAt === null
    ? { path, title, success: cancelled }
    : {
        path,
        title,
        success: visitor.withTime(requested, erasedAt),
        next: { path, label: cancel },
      };
}
