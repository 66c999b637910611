import type { FastifyReply, FastifyRequest } from "fastify";
import { sha256 } from "../platform/secrets";

const SERVER_PAGES = /^\/(verify|account|privacy|openapi\.json)([/?]|$)/;
const INLINE_SCRIPTS = /<script(?![^>]*\ssrc=)[^>]*>(.*?)<\/script>/gs;

/** Screens share their paths with API routes, so only what a request accepts tells them apart. */
export function asksForApp({ method, url, headers }: FastifyRequest): boolean {
  if (method !== "GET" && method !== "HEAD") return false;
  return url === "/" || (headers.accept?.includes("text/html") === true && !SERVER_PAGES.test(url));
}

function policyFor(html: string): string {
  const hashes = [...html.matchAll(INLINE_SCRIPTS)].map(
    // A browser hashes a script after making its line ends LF.
    ([, script = ""]) => `'sha256-${sha256(script.replaceAll("\r\n", "\n"))}'`,
  );
  return [
    "default-src 'self'",
    ["script-src 'self'", ...hashes].join(" "),
    // react-native-web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "font-src 'self' data:",
    "connect-src 'self' blob: data:",
    "object-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join("; ");
}

export function sendAppPage(reply: FastifyReply, html: string): FastifyReply {
  return reply
    .header("content-security-policy", policyFor(html))
    .type("text/html; charset=utf-8")
    .send(html);
}
