import { PALETTES, type Palette } from "../src/theme/palettes";

function colour(role: keyof Palette): string {
  return `light-dark(${PALETTES.light[role]}, ${PALETTES.dark[role]})`;
}

const STYLE = `
  body { display: flex; flex-direction: column; }
  #root, #demo-bar { box-sizing: border-box; width: 100%; max-width: 480px; margin: 0 auto; }
  #root { min-height: 0; }
  #demo-bar {
    display: flex; flex-wrap: wrap; align-items: center; gap: 0 12px; padding: 8px 16px;
    font-size: 14px; color: ${colour("ink")}; background: ${colour("info-tint")};
    &:empty { display: none; }
    p { flex: 1 1 55%; margin: 0; }
    b { display: block; flex-basis: 100%; font-weight: inherit; color: ${colour("info")}; }
    label { display: flex; align-items: center; gap: 4px; min-height: 48px; }
    input { margin: 0; accent-color: ${colour("info")}; }
    button {
      min-height: 48px; padding: 0 16px; border: 0; border-radius: 12px;
      font: inherit; color: inherit; background: ${colour("canvas")};
      &:active { opacity: 0.7; }
    }
  }`;

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

export function addBar(): HTMLElement {
  const bar = element("aside", { id: "demo-bar" });
  document.head.append(element("style", {}, STYLE));
  document.body.prepend(bar);
  return bar;
}
