import { CERTIFICATE_WORDING, certificateFacts } from "./certificate-wording";
import { directionOf } from "./locale-format";
import { escapeMarkup } from "./markup";
import type { Certificate } from "./wire/career";
import type { Language } from "./wire/driver";

// The margin is the body's, because iOS prints without the page's own.
const STYLE = `
@page { size: A4; margin: 0 }
* { box-sizing: border-box; margin: 0 }
body { padding: 22mm 20mm; color: #0e0e11; background: #fff; font: 11pt/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
body:lang(ur) { font-family: "Noto Nastaliq Urdu", system-ui, sans-serif; line-height: 2.1 }
header { padding-bottom: 5mm; border-bottom: 2pt solid #137a3a; color: #137a3a; font-size: 13pt; font-weight: 600 }
h1 { margin: 14mm 0 4mm; font-size: 26pt; font-weight: 600 }
section, footer { margin-top: 10mm; padding: 7mm; border: 0.75pt solid #d9d9e0; border-radius: 12pt }
strong { display: block; font-size: 20pt; font-weight: 600 }
table { width: 100%; margin-top: 5mm; border-collapse: collapse }
th, td { padding: 3.5mm 0; border-bottom: 0.75pt solid #d9d9e0; text-align: start; vertical-align: top }
th { width: 30%; font-weight: 400 }
th, p { color: #53535c }
td { font-weight: 600 }
footer { display: flex; align-items: center; gap: 7mm; break-inside: avoid }
footer svg { flex: none; width: 32mm; height: 32mm }
footer strong { font-size: 16pt; letter-spacing: 1.5pt }
a { color: #137a3a }
[dir="ltr"] { font-family: system-ui, sans-serif }`;

/** Somebody's own words keep their own direction, and stay text. */
function isolatedText(text: string): string {
  return `<bdi>${escapeMarkup(text)}</bdi>`;
}

/** A printable A4 page that needs no network. `qrSvg` is trusted markup. */
export function certificatePage(
  certificate: Certificate,
  language: Language,
  qrSvg: string,
): string {
  const words = CERTIFICATE_WORDING[language];
  const { headline, facts } = certificateFacts(certificate, language);
  const rows = facts.map(
    ({ label, value }) => `<tr><th>${label}</th><td>${isolatedText(value)}</td></tr>`,
  );
  return `<!doctype html>
<html lang="${language}" dir="${directionOf(language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${words.title}</title>
<style>${STYLE}</style>
</head>
<body>
<header>${isolatedText(certificate.companyName)}</header>
<h1>${words.title}</h1>
<p>${words.statement}</p>
<section><p>${headline.label}</p><strong>${isolatedText(headline.value)}</strong></section>
<table>${rows.join("")}</table>
<footer>
${qrSvg}
<div>
<p>${words.code}</p>
<strong><bdi dir="ltr">${escapeMarkup(certificate.verificationCode)}</bdi></strong>
<p>${words.howToVerify}</p>
<a dir="ltr">${escapeMarkup(certificate.verificationUrl)}</a>
</div>
</footer>
</body>
</html>`;
}
