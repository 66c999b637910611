import { directionOf } from "@driver-shifts/domain/locale-format";
import { NodeCompiler } from "@myriaddreamin/typst-ts-node-compiler";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { ASSETS_FOLDER } from "../package-paths";
import { FAMILIES, fontPaths, NASTALIQ } from "./fonts";
import type { Sheet } from "./sheets";

/** Compilations that a remembered result may go unused. Typst's cache otherwise only grows. */
const CACHE_AGE = 10;

const compiler = NodeCompiler.create({
  workspace: ASSETS_FOLDER,
  fontArgs: [{ fontBlobs: fontPaths().map((path) => readFileSync(path)) }],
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
