import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { en } from "../../src/i18n/locales/en";

const SMALLEST_TARGET = 48;
const RAW_KEY = `\\b(${Object.keys(en).join("|")})\\.[a-z]\\w+|\\{\\{|undefined|NaN`;

/** Runs in the page. */
function measure({ rawKey, smallest }) {
  const faults = [];
  const nameOf = (element) => (element.ariaLabel || element.textContent).slice(0, 40);
  for (const element of document.querySelectorAll("body *")) {
    if (
      !element.checkVisibility({ visibilityProperty: true }) ||
      element.closest('[aria-hidden="true"]')
    )
      continue;
    const box = element.getBoundingClientRect();
    if (box.width > 0 && (box.left < -1 || box.right > innerWidth + 1))
      faults.push(`off screen: ${nameOf(element)}`);
    if (
      element.matches(
        "input, textarea, button, [role=button], [role=radio], [role=tab], [role=switch]",
      ) &&
      Math.min(box.width, box.height) < smallest - 0.5
    ) {
      faults.push(`small target: ${nameOf(element)}`);
    }
    const text = [...element.childNodes]
      .flatMap((node) => (node.nodeType === Node.TEXT_NODE ? node.data : []))
      .join("");
    if (text.trim() === "" || element.matches("textarea, span")) continue;
    if (new RegExp(rawKey).test(text)) faults.push(`raw key: ${text}`);
    for (const { 0: number, index } of (element.firstChild.data ?? "").matchAll(
      /\p{Nd}([.,٫٬:]?\p{Nd})+/gu,
    )) {
      const range = new Range();
      range.setStart(element.firstChild, index);
      range.setEnd(element.firstChild, index + number.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
        faults.push(`number broken in two: ${text}`);
    }
    const parent = element.parentElement.getBoundingClientRect();
    const spills =
      box.left < parent.left - 1 || box.right > parent.right + 1 || box.bottom > parent.bottom + 1;
    if (spills || element.scrollWidth > element.clientWidth + 1) faults.push(`overflow: ${text}`);
  }
  return faults;
}

export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(measure, { rawKey: RAW_KEY, smallest: SMALLEST_TARGET });
}

export async function accessFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}
