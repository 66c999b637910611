// The strip that the demo's server adds above the browser build. The app knows nothing of it.
import type { Language } from "@driver-shifts/domain/wire/driver";
import type { DemoGuide } from "../server/src/demo/guide";
import { addBar } from "./bar";
import { codeHint, invitationHint } from "./sign-in-hints";
import { positionChoice } from "./position";
import { WORDING, type Wording } from "./wording";

const CONTENT_AT: Record<string, (words: Wording, guide: DemoGuide) => Node[]> = {
  "/activate": invitationHint,
  "/sign-in": invitationHint,
  "/code": codeHint,
  "/shift/start": positionChoice,
  "/shift/end": positionChoice,
};
const FOLLOW_EVERY_MS = 50;
const READ_EVERY_MS = 1000;

const bar = addBar();
let guide: DemoGuide | undefined;
let screen = "";
let drawn = "";

function draw(): void {
  const language = document.documentElement.lang as Language;
  const wanted = JSON.stringify([location.pathname, language, guide]);
  if (!guide || wanted === drawn) return;
  drawn = wanted;
  bar.style.fontFamily = `${language}-regular, sans-serif`;
  bar.replaceChildren(...(CONTENT_AT[location.pathname]?.(WORDING[language], guide) ?? []));
}

/** Offline, the last answer stays, so the sample positions still work. */
async function readGuide(): Promise<void> {
  guide = await fetch("/demo")
    .then((reply): Promise<DemoGuide> => reply.json())
    .catch(() => guide);
  draw();
}

function followApp(): void {
  if (location.pathname !== screen) {
    screen = location.pathname;
    // The code of an earlier sign-in must not be offered while the new one is read.
    guide &&= { ...guide, otp: null };
    void readGuide();
  }
  draw();
}

// No event tells of the router's changes to the address.
setInterval(followApp, FOLLOW_EVERY_MS);
setInterval(() => screen === "/code" && readGuide(), READ_EVERY_MS);
