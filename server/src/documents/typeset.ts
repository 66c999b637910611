import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { directionOf } from "@driver-shifts/domain/locale-format";
import { NodeCompiler } from "@myriaddreamin/typst-ts-node-compiler";
import { ASSETS_FOLDER } from "../package-paths";
import type { Sheet } from "./sheets";

const NASTALIQ = "Noto Nastaliq Urdu";
/** Typst takes each letter from the first family that has it. */
const FAMILIES = [
  "Inter",
  NASTALIQ,
  "Noto Sans Arabic",
  "Noto Sans Devanagari",
  "Noto Sans Bengali",
];
const WEIGHTS = ["400Regular", "600SemiBold"];
/** Compilations that a remembered result may go unused. Typst's cache otherwise only grows. */
const CACHE_AGE = 10;

function readFont(family: string, weight: string): Buffer {
  const folder = `@expo-google-fonts/${family.toLowerCase().replaceAll(" ", "-")}/${weight}`;
  const file = `${family.replaceAll(" ", "")}_${weight}.ttf`;
  return readFileSync(createRequire(import.meta.url).resolve(`${folder}/${file}`));
}

const compiler = NodeCompiler.create({
  workspace: ASSETS_FOLDER,
  fontArgs: [
    { fontBlobs: FAMILIES.flatMap((family) => WEIGHTS.map((weight) => readFont(family, weight))) },
  ],
});

export function typeset(sheet: Sheet): Buffer {
  const fonts = FAMILIES.filter((family) => family !== NASTALIQ || sheet.language === "ur");
  const pdf = compiler.pdf({
    mainFilePath: join(ASSETS_FOLDER, "document.typ"),
    inputs: { sheet: JSON.stringify({ ...sheet, fonts, direction: directionOf(sheet.language) }) },
  });
  compiler.evictCache(CACHE_AGE);
  return pdf;
}
