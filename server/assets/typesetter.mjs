// The process that src/documents/typesetter.ts starts: it answers each sheet with its PDF. It is plain
// JavaScript, so that Node can run it beside the built server and beside the source alike.
import { NodeCompiler } from "@myriaddreamin/typst-ts-node-compiler";
import { readFileSync } from "node:fs";
import { join } from "node:path";

/** Compilations that a remembered result may go unused. Typst's cache otherwise only grows. */
const CACHE_AGE = 10;

const compiler = NodeCompiler.create({
  workspace: import.meta.dirname,
  fontArgs: [{ fontBlobs: process.argv.slice(2).map((path) => readFileSync(path)) }],
});

process.on("message", (sheet) => {
  const mainFilePath = join(import.meta.dirname, "document.typ");
  process.send(compiler.pdf({ mainFilePath, inputs: { sheet } }));
  compiler.evictCache(CACHE_AGE);
});

// It ends when the server lets go of it, so a server that is stopping still gets its last PDF.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
