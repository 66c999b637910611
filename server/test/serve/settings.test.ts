import { readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { serverSettingsSchema } from "../../src/serve/settings";
import { readSettings, writeNewSettings } from "../../src/serve/settings-file";
import { temporaryFolder } from "../support/temporary-folder";

const ADDRESSES = {
  PUBLIC_URL: "https://shifts.example.com/",
  SMS_URL: "https://sms.example.com/send",
};
const LEAST = {
  ...ADDRESSES,
  SERVER_SECRET: "s".repeat(32),
  OPERATOR_KEY: "k".repeat(32),
  SMS_BODY: '{"to": "{to}", "text": "{text}"}',
};
const read = (changes: object) =>
  readSettings(serverSettingsSchema, undefined, { ...LEAST, ...changes });

test("by default the server is on loopback, trusts no proxy and serves no app", () => {
  expect(read({ HOST: "" })).toMatchObject({
    PUBLIC_URL: "https://shifts.example.com",
    HOST: "127.0.0.1",
    TRUSTED_PROXIES: [],
    SERVE_WEB_APP: false,
  });
});

test("values are read as people write them", () => {
  expect(
    read({
      TRUSTED_PROXIES: "10.0.0.0/24, ::1",
      LOG_LEVEL: "WARN",
      SMS_METHOD: "put",
      SERVE_WEB_APP: "Yes",
      PORT: " 80 ",
      OPERATOR_KEY: `${LEAST.OPERATOR_KEY}\n`,
    }),
  ).toMatchObject({
    TRUSTED_PROXIES: ["10.0.0.0/24", "::1"],
    LOG_LEVEL: "warn",
    SMS_METHOD: "PUT",
    SERVE_WEB_APP: true,
    PORT: 80,
    OPERATOR_KEY: LEAST.OPERATOR_KEY,
  });
});

test.each([
  [{ SERVER_SECRET: "" }, "SERVER_SECRET is not set"],
  [{ SERVER_SECRET: "hunter2" }, "SERVER_SECRET must be 32 or more"],
  [{ OPERATOR_KEY: "hunter2 ".repeat(8) }, "OPERATOR_KEY must be 32 or more"],
  [{ OPERATOR_KEY: LEAST.SERVER_SECRET }, "OPERATOR_KEY must differ"],
  [{ PUBLIC_URL: "shifts.example.com" }, "PUBLIC_URL must be"],
  [{ PUBLIC_URL: "https://example.com/shifts" }, "PUBLIC_URL must be"],
  [{ PORT: "70000" }, "PORT must be a whole number"],
  [{ PORT: "http" }, "PORT must be a whole number"],
  [{ DATABASE_URL: "mysql://root:hunter2@db/shifts" }, "DATABASE_URL must look like"],
  [{ TRUSTED_PROXIES: "true" }, "TRUSTED_PROXIES must list"],
  [{ TRUSTED_PROXIES: "0.0.0.0/0" }, "TRUSTED_PROXIES cannot trust every"],
  [{ SMS_URL: "" }, "SMS_URL is not set"],
  [{ SMS_URL: "ftp://sms.example.com" }, "SMS_URL must be"],
  [{ SMS_URL: "https://me:hunter2@sms.example.com" }, "SMS_URL cannot have a password"],
  [{ SMS_URL: "https://sms.example.com?to={phone}" }, "SMS_URL can have only the placeholders"],
  [{ SMS_HEADERS: "Authorization: hunter2" }, "SMS_HEADERS must be JSON"],
  [{ SMS_HEADERS: '{"Key": "hunter2\\r\\nOther: 1"}' }, "SMS_HEADERS must be JSON"],
  [{ SMS_HEADERS: '{"Content-Type": "multipart/form-data"}' }, "SMS_BODY needs a Content-Type"],
  [{ SMS_METHOD: "GET" }, "SMS_BODY cannot be sent"],
  [{ SMS_BODY: "" }, "SMS_BODY is not set. It must contain {to}"],
  [{ SMS_BODY: '{"to": "{to}"}' }, "SMS_BODY must contain {text}"],
  [{ SMS_BODY: "to={to}&text={text}&password=hunter2" }, "SMS_BODY must be JSON"],
])("%j is refused by name, without being repeated", (changes, message) => {
  expect(() => read(changes)).toThrow(message);
  expect(() => read(changes)).not.toThrow("hunter2");
});

test("a new settings file has its own secrets, is private, and is never overwritten", () => {
  const [first, second] = ["a", "b"].map((name) => join(temporaryFolder(), name));
  const [a, b] = [first, second].map((file) => {
    writeNewSettings(file);
    return readSettings(serverSettingsSchema, file, ADDRESSES);
  });
  expect(a.SERVER_SECRET).not.toBe(b.SERVER_SECRET);
  expect(statSync(first).mode & 0o077).toBe(process.platform === "win32" ? 0o066 : 0);
  expect(() => writeNewSettings(first)).toThrow("exists already");
  expect(readFileSync(first, "utf8")).toContain(a.SERVER_SECRET);
});

test("the environment overrides a file, which Notepad may have saved", () => {
  const file = join(temporaryFolder(), "shifts.env");
  writeFileSync(file, "\ufeffHOST=0.0.0.0\r\nPORT=80\r\n");
  expect(readSettings(serverSettingsSchema, file, { ...LEAST, PORT: "81" })).toMatchObject({
    HOST: "0.0.0.0",
    PORT: 81,
  });
});

test("the reference lists every setting", () => {
  const reference = readFileSync(
    new URL("../../../docs/reference/settings.md", import.meta.url),
    "utf8",
  );
  const listed = [...reference.matchAll(/^\| `([A-Z_]+)`/gm)].map(([, name]) => name);
  expect(listed.sort()).toEqual(Object.keys(serverSettingsSchema.shape).sort());
});
