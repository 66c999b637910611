import { expect, test } from "vitest";
import { testServer } from "./support/test-server";

const server = testServer();

test("health and readiness answer without a token", async () => {
  const nobody = server.client();
  expect((await nobody.get("/health")).body).toEqual({ status: "ok" });
  expect((await nobody.call("HEAD", "/health")).status).toBe(200);
  expect((await nobody.get("/ready")).status).toBe(200);
});

test("OpenAPI describes the bodies of requests and replies", async () => {
  const { post } = (await server.client().get("/openapi.json")).body.paths["/auth/otp/verify"];
  expect(post.requestBody.content["application/json"].schema.required).toEqual(["phone", "otp"]);
  expect(post.responses[200].content["application/json"].schema.required).toContain("driver");
});

test("the log holds no token, code or phone number", async () => {
  const { session, phone } = await server.addDriver();
  const log = server.logLines.join("");
  expect(log).toContain("/auth/otp/verify");
  for (const secret of [session.accessToken, session.refreshToken, phone.slice(4)]) {
    expect(log).not.toContain(secret);
  }
});
