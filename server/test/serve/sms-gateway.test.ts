import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import { gatewaySettingsSchema } from "../../src/serve/gateway-settings";
import { SmsGateway } from "../../src/serve/sms-gateway";

const SMS = { to: "+96550001234", text: `رمز 123456 "a" & b=<c> \\ $& {to} 100%\n#` };

async function localGateway(
  { path = "/", ...settings }: Record<string, string>,
  answer: (response: ServerResponse) => unknown = (response) => response.end("OK:1"),
) {
  const received = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    received.push({ method, url, headers, body: await text(request) });
    answer(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  const SMS_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`;
  const gateway = new SmsGateway(gatewaySettingsSchema.parse({ SMS_URL, ...settings }));
  return { received, send: () => gateway.send(SMS).then(() => received[0]) };
}

test("a JSON body, with the operator's headers", async () => {
  const { send } = await localGateway({
    SMS_HEADERS: '{"Authorization": "Bearer abc"}',
    SMS_BODY: '{"sms": {"to": "{to}", "text": "{text}"}}',
    SMS_SUCCESS_TEXT: "OK:",
  });
  const { method, headers, body } = await send();
  expect({ method, ...headers }).toMatchObject({
    method: "POST",
    authorization: "Bearer abc",
    "content-type": "application/json",
  });
  expect(JSON.parse(body)).toEqual({ sms: SMS });
});

test("a form body", async () => {
  const { send } = await localGateway({
    SMS_HEADERS: '{"content-type": "application/x-www-form-urlencoded; charset=UTF-8"}',
    SMS_BODY: "to={to}&text={text}",
  });
  expect(Object.fromEntries(new URLSearchParams((await send()).body))).toEqual(SMS);
});

test("an XML body", async () => {
  const { send } = await localGateway({
    SMS_HEADERS: '{"Content-Type": "text/xml"}',
    SMS_BODY: '<sms to="{to}">{text}</sms>',
  });
  expect((await send()).body).toBe(
    '<sms to="+96550001234">رمز 123456 &#34;a&#34; &#38; b=&#60;c&#62; \\ $&#38; {to} 100%\n#</sms>',
  );
});

test("everything in the address", async () => {
  const { send } = await localGateway({
    SMS_METHOD: "GET",
    path: "/{toDigits}?to={to}&text={text}&hex={textHex}",
  });
  const [path, query] = (await send()).url.split("?");
  expect(path).toBe("/96550001234");
  expect(Object.fromEntries(new URLSearchParams(query))).toEqual({
    ...SMS,
    hex: expect.stringMatching(/^06310645063200200031/),
  });
});

test.each([
  [
    "The SMS gateway answered with status 402.",
    (response) => response.writeHead(402).end(SMS.text),
  ],
  [
    "The SMS gateway answered with status 307.",
    (response) => response.writeHead(307, { location: "/other" }).end(),
  ],
  [
    "The SMS gateway's answer did not contain SMS_SUCCESS_TEXT.",
    (response) => response.end(`ERR ${SMS.to}`),
  ],
])("%s", async (message, answer) => {
  const { send, received } = await localGateway({ SMS_SUCCESS_TEXT: "OK:" }, answer);
  await expect(send()).rejects.toEqual(new Error(message));
  expect(received).toHaveLength(1);
});

test.each([
  ["never answers", () => {}],
  ["stalls in its answer", (response) => response.write("O")],
])("a gateway that %s times out", async (_, answer) => {
  const { send } = await localGateway({ SMS_TIMEOUT_SECONDS: "1" }, answer);
  await expect(send()).rejects.toThrow("The SMS gateway did not answer within 1 s.");
});

test("a gateway that drops the connection", async () => {
  const { send } = await localGateway({}, (response) => response.destroy());
  await expect(send()).rejects.toThrow(/^The SMS gateway could not be reached \(\w+\)\.$/);
});
