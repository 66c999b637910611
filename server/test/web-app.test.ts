import { createHash } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { WebAppModule } from "../src/web-app/web-app.module";
import { temporaryFolder } from "./support/temporary-folder";
import { testServer } from "./support/test-server";

const server = testServer();
const AS_BROWSER = { accept: "text/html,*/*" };
const BUNDLE = "index-0123456789abcdef0123456789abcdef.js";

function serveBuild() {
  const folder = temporaryFolder();
  writeFileSync(
    join(folder, "index.html"),
    `<head><script>paint()</script></head>The app<script src="/${BUNDLE}"></script>`,
  );
  writeFileSync(join(folder, BUNDLE), "run()");
  writeFileSync(join(folder, "favicon.ico"), "");
  return server.addInstance({
    modules: [WebAppModule.with({ folder, headHtml: "<meta name=added>" })],
  });
}

test("a navigation gets the app, also at an API route's path, but not at the website's", async () => {
  const browser = await serveBuild();
  for (const path of ["/", "/custody", "/shifts/123?from=home", "/accounts"]) {
    expect((await browser.get(path, AS_BROWSER)).text).toContain("<meta name=added></head>The app");
  }
  for (const path of ["/verify/ABCDEFGHJK", "/account?lang=ar", "/privacy"]) {
    expect((await browser.get(path, AS_BROWSER)).text).not.toContain("</head>The app");
  }
  expect((await browser.get("/custody")).status).toBe(401);
  expect((await browser.get("/missing.js")).body.code).toBe("not_found");
});

test("the page may run its own inline script and no other, over plain http too", async () => {
  const { headers } = await (await serveBuild()).get("/");
  const hash = createHash("sha256").update("paint()").digest("base64");
  expect(headers.get("content-security-policy")).toContain(`script-src 'self' 'sha256-${hash}';`);
  expect(headers.get("content-security-policy")).not.toContain("upgrade-insecure-requests");
});

test("only files named by their content are cached for good", async () => {
  const browser = await serveBuild();
  expect((await browser.get(`/${BUNDLE}`)).headers.get("cache-control")).toContain("immutable");
  expect((await browser.get("/favicon.ico")).headers.get("cache-control")).toBe("no-cache");
});

test("the server runs without a build", async () => {
  const folder = join(temporaryFolder(), "absent");
  const browser = await server.addInstance({ modules: [WebAppModule.with({ folder })] });
  expect((await browser.get("/health")).status).toBe(200);
  expect((await browser.get("/", AS_BROWSER)).status).toBe(404);
});
