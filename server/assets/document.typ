// A payslip or a certificate. Everything that it says arrives as JSON strings, which Typst never
// reads as markup.
#let sheet = json(bytes(sys.inputs.sheet))

#let ink = rgb("#0e0e11")
#let muted = rgb("#53535c")
#let accent = rgb("#137a3a")
#let hairline = 0.75pt + rgb("#d9d9e0")
#let nastaliq = sheet.language == "ur"

#set document(title: sheet.title, author: sheet.issuer, date: none)
#set page(paper: "a4", margin: (x: 20mm, y: 22mm))
#set text(
  font: sheet.fonts,
  size: 12pt,
  fill: ink,
  lang: sheet.language,
  dir: if sheet.direction == "rtl" { rtl } else { ltr },
  // Fixed edges keep the lines even where scripts mix. Nastaliq climbs, and needs more room.
  top-edge: if nastaliq { 1.35em } else { 0.95em },
  bottom-edge: if nastaliq { -0.55em } else { -0.3em },
)
#set par(leading: 0.25em, spacing: 0.4em)
#show heading: set text(size: 26pt, weight: 600)

#let quiet(words) = text(fill: muted, words)
#let card(body) = block(width: 100%, above: 10mm, inset: 7mm, radius: 12pt, stroke: hairline, breakable: false, body)
#let with-breaks(word) = word.text.clusters().chunks(12).map(part => part.join()).join("\u{200b}")
// Somebody's own words keep their own direction, and a very long word may break.
#let own(words) = "\u{2068}" + words.replace(regex("\\S{24,}"), with-breaks) + "\u{2069}"

#block(width: 100%, inset: (bottom: 5mm), stroke: (bottom: 2pt + accent), text(size: 14pt, weight: 600, fill: accent, own(sheet.issuer)))
#block(above: 14mm, below: 5mm, heading(sheet.title))
#par(quiet(sheet.statement))

#card({
  par(quiet(sheet.headline.label))
  par(text(size: 20pt, weight: 600, own(sheet.headline.value)))
})

#block(above: 5mm, table(
  columns: (30%, 1fr),
  inset: (x: 0mm, y: 4mm),
  stroke: (x, y) => (bottom: hairline),
  ..sheet.facts.map(fact => (quiet(fact.label), text(weight: 600, own(fact.value)))).flatten(),
))

#if "verification" in sheet {
  let check = sheet.verification
  card(grid(
    columns: (32mm, 1fr),
    column-gutter: 7mm,
    align: horizon,
    image(bytes(check.qrSvg), format: "svg", alt: check.url),
    {
      par(quiet(check.label))
      par(text(size: 16pt, weight: 600, tracking: 1.5pt, "\u{2066}" + check.code + "\u{2069}"))
      par(quiet(check.hint))
      par(box(link(check.url, text(size: 10.5pt, fill: accent, dir: ltr, check.url))))
    },
  ))
}
