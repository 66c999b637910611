import { leftToRight } from "@driver-shifts/domain/locale-format";
import type { DemoGuide } from "../server/src/demo/guide";
import { element } from "./bar";
import type { Wording } from "./wording";

function fillFields(...texts: string[]): void {
  document.querySelectorAll("#root input:not([inert] *)").forEach((input, place) => {
    // React ignores a value that is set on the element itself.
    Reflect.set(HTMLInputElement.prototype, "value", texts[place], input);
    input.dispatchEvent(new Event("input", { bubbles: true }));
  });
}

function hint(
  { title, fill }: Wording,
  sentence: string,
  values: Record<string, string | null>,
  onclick: () => void,
): Node[] {
  const text = sentence.replace(/\{(\w+)\}/g, (_, name: string) => leftToRight(values[name] ?? ""));
  return [element("p", {}, element("b", {}, title), text), element("button", { onclick }, fill)];
}

export function invitationHint(words: Wording, { invitationCode: code, phone }: DemoGuide): Node[] {
  const form = code ? "/activate" : "/sign-in";
  return hint(words, code ? words.invitation : words.phone, { code, phone }, () => {
    if (location.pathname !== form) location.replace(form);
    else if (code) fillFields(code, phone);
    else fillFields(phone);
  });
}

export function codeHint(words: Wording, { otp: code }: DemoGuide): Node[] {
  return code ? hint(words, words.code, { code }, () => fillFields(code)) : [];
}
