/* The app's palette, by the same names. A test holds the two together. */
:root {
  --canvas: #ffffff;
  --card: #f6f6f9;
  --line: #e1e1e8;
  --outline: #868691;
  --ink: #0e0e11;
  --muted: #53535c;
  --accent: #137a3a;
  --on-accent: #ffffff;
  --good: #11692f;
  --good-tint: #dff3e6;
  --bad: #b01818;
}
@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #000000;
    --card: #0f0f12;
    --line: #27272e;
    --outline: #6c6c77;
    --ink: #f6f6f7;
    --muted: #a6a6b0;
    --accent: #22c55e;
    --on-accent: #03140a;
    --good: #4ade80;
    --good-tint: #0c2917;
    --bad: #ff8a82;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
html {
  background: var(--canvas);
  color: var(--ink);
  font:
    1rem/1.6 Inter,
    "Noto Sans Arabic",
    "Noto Sans Bengali",
    "Noto Sans Devanagari",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
:is(main, footer):lang(ur) {
  font-family:
    Inter, "Noto Nastaliq Urdu", "Noto Sans Bengali", "Noto Sans Devanagari", system-ui, sans-serif;
  line-height: 2.3;
}
body {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 36rem;
  min-height: 100vh;
  margin-inline: auto;
  padding: 20px 16px;
}

a {
  display: inline-flex;
  align-items: center;
  min-height: 48px;
  color: var(--good);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

header b {
  color: var(--good);
  font-size: 1.125rem;
  font-weight: 600;
}
nav {
  display: flex;
  flex-wrap: wrap;
  margin-top: 12px;
  padding: 4px;
  border: 1px solid var(--line);
  border-radius: 16px;
  font-size: 0.875rem;
}
nav a {
  flex: auto;
  justify-content: center;
  min-width: 48px;
  padding-inline: 4px;
  border-radius: 12px;
  color: var(--muted);
  text-decoration: none;
}
nav a[aria-current="true"] {
  background: var(--good-tint);
  color: var(--good);
  font-weight: 600;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
}
h1 {
  font-size: 1.75rem;
}
h2 {
  font-size: 1.125rem;
}
h1,
h2,
dd,
legend,
label[for] {
  font-weight: 600;
}
p,
dt {
  color: var(--muted);
}
ul {
  padding-inline-start: 20px;
}
li {
  margin-top: 8px;
}
.card {
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}
.success {
  padding: 16px;
  border-radius: 16px;
  background: var(--good-tint);
  color: var(--good);
  font-weight: 600;
}
dt {
  font-size: 0.875rem;
}
dl div + div {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--line);
}
dl div:first-child dd {
  font-size: 1.375rem;
}

form,
fieldset {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
fieldset {
  min-width: 0;
  margin-bottom: 8px;
  padding: 8px 0 0;
  border: 0;
}
legend {
  padding: 0;
}
fieldset label,
#field,
button {
  width: 100%;
  min-height: 52px;
  padding: 4px 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--canvas);
  color: inherit;
  font: inherit;
}
fieldset label {
  display: flex;
  align-items: center;
  gap: 12px;
}
fieldset label:has(:checked) {
  border-color: var(--accent);
  background: var(--good-tint);
}
fieldset input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--accent);
}
#field {
  font-size: 1.125rem;
}
#field[aria-invalid] {
  border-color: var(--bad);
  outline-color: var(--bad);
}
#error {
  color: var(--bad);
}
button {
  margin-top: 12px;
  border: 0;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  cursor: pointer;
}
button.destructive {
  background: var(--bad);
}
button:active,
a:active {
  opacity: 0.7;
}

footer {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
  border-top: 1px solid var(--line);
  font-size: 0.875rem;
}
footer a {
  color: var(--muted);
}

@font-face {
  font-family: "Inter";
  font-weight: 400;
  font-display: swap;
  src: url(Inter_400Regular.ttf);
}
@font-face {
  font-family: "Inter";
  font-weight: 600;
  font-display: swap;
  src: url(Inter_600SemiBold.ttf);
}
@font-face {
  font-family: "Noto Nastaliq Urdu";
  font-weight: 400;
  font-display: swap;
  src: url(NotoNastaliqUrdu_400Regular.ttf);
  unicode-range: U+0600-06FF, U+0750-077F, U+200C-200D;
}
@font-face {
  font-family: "Noto Nastaliq Urdu";
  font-weight: 600;
  font-display: swap;
  src: url(NotoNastaliqUrdu_600SemiBold.ttf);
  unicode-range: U+0600-06FF, U+0750-077F, U+200C-200D;
}
@font-face {
  font-family: "Noto Sans Arabic";
  font-weight: 400;
  font-display: swap;
  src: url(NotoSansArabic_400Regular.ttf);
  unicode-range: U+0600-06FF, U+0750-077F, U+200C-200D;
}
@font-face {
  font-family: "Noto Sans Arabic";
  font-weight: 600;
  font-display: swap;
  src: url(NotoSansArabic_600SemiBold.ttf);
  unicode-range: U+0600-06FF, U+0750-077F, U+200C-200D;
}
@font-face {
  font-family: "Noto Sans Devanagari";
  font-weight: 400;
  font-display: swap;
  src: url(NotoSansDevanagari_400Regular.ttf);
  unicode-range: U+0900-097F, U+200C-200D;
}
@font-face {
  font-family: "Noto Sans Devanagari";
  font-weight: 600;
  font-display: swap;
  src: url(NotoSansDevanagari_600SemiBold.ttf);
  unicode-range: U+0900-097F, U+200C-200D;
}
@font-face {
  font-family: "Noto Sans Bengali";
  font-weight: 400;
  font-display: swap;
  src: url(NotoSansBengali_400Regular.ttf);
  unicode-range: U+0964-0965, U+0980-09FF, U+200C-200D;
}
@font-face {
  font-family: "Noto Sans Bengali";
  font-weight: 600;
  font-display: swap;
  src: url(NotoSansBengali_600SemiBold.ttf);
  unicode-range: U+0964-0965, U+0980-09FF, U+200C-200D;
}
