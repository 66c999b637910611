import { ERROR_CODES } from "@driver-shifts/domain/problems";
import { LANGUAGES } from "@driver-shifts/domain/wire/driver";
import { describe, expect, test } from "vitest";
import { i18n, speak } from "../../src/i18n/i18n";
import { problemText } from "../../src/i18n/problem-text";
import { TRANSLATIONS } from "../../src/i18n/translations";

const PLURAL = /_(zero|one|two|few|many|other)$/;
const SCRIPTS = {
  en: /\p{sc=Latin}/u,
  ar: /\p{sc=Arabic}/u,
  ur: /\p{sc=Arabic}/u,
  hi: /\p{sc=Devanagari}/u,
  bn: /\p{sc=Bengali}/u,
};

const textsOf = (language) =>
  new Map(
    Object.entries(TRANSLATIONS[language]()).flatMap(([area, texts]) =>
      Object.entries(texts).map(([key, text]) => [`${area}.${key}`, text]),
    ),
  );
const placeholders = (text) => (text.match(/\{\{.*?\}\}/g) ?? []).sort();
const english = textsOf("en");

describe.each(LANGUAGES)("%s", (language) => {
  const texts = textsOf(language);

  test("has every key, in exactly the language's plural forms", () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = [...english.keys()].flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    expect(new Set(texts.keys())).toEqual(new Set(wanted));
  });

  test("keeps every placeholder, with its format", () => {
    for (const [key, text] of texts) {
      // Arabic says none, one and two in words.
      const wanted =
        language === "ar" && /_(zero|one|two)$/.test(key)
          ? []
          : placeholders(english.get(key.replace(PLURAL, "_other")));
      expect(placeholders(text), key).toEqual(wanted);
    }
  });

  test("is written in its own script", () => {
    const foreign = [...texts].filter(([, text]) => {
      const words = text.replace(/\{\{.*?\}\}/g, "");
      return /\p{L}/u.test(words) && !SCRIPTS[language].test(words);
    });
    expect(foreign).toEqual([]);
  });

  test("has words for every code of the server's, and for one that it does not know", async () => {
    await speak(language);
    for (const code of [...ERROR_CODES, "from_a_newer_server"]) {
      expect(problemText(i18n.t, code), code).not.toMatch(/problem\.\w|\{\{|NaN/);
    }
  });
});

test("Arabic counts days in each of its six forms, in its own digits", async () => {
  await speak("ar");
  expect([0, 1, 2, 3, 14, 100].map((count) => i18n.t("documents.remaining", { count }))).toEqual([
    "تنتهي اليوم",
    "تنتهي بعد يوم واحد",
    "تنتهي بعد يومين",
    "تنتهي بعد ٣ أيام",
    "تنتهي بعد ١٤ يومًا",
    "تنتهي بعد ١٠٠ يوم",
  ]);
});

test("a name that looks like a placeholder or a key stays text", async () => {
  await speak("en");
  const name = "$t(shift.start) {{name}} <b>$&";
  expect(i18n.t("home.greeting", { name })).toBe(`Hello, \u2068${name}\u2069`);
});
