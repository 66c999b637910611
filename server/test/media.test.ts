import { MAX_PHOTO_BYTES } from "@driver-shifts/domain/limits";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { open, readdir } from "node:fs/promises";
import { request } from "node:http";
import sharp from "sharp";
import { beforeEach, expect, test, vi } from "vitest";
import { DAILY_UPLOAD } from "../src/media/photos.service";
import { MediaFolder } from "../src/platform/media-folder";
import { Throttle } from "../src/platform/throttle";
import { photoForm, somePhoto, together } from "./support/client";
import { expense } from "./support/records";
import { testServer, type TestDriver } from "./support/test-server";

const server = testServer();
let driver: TestDriver;
let photoId: string;
beforeEach(async () => {
  driver = await server.addDriver();
  photoId = randomUUID();
});

const upload = (bytes?: Uint8Array) => driver.post("/media", photoForm(photoId, "receipt", bytes));

async function storedFiles() {
  const entries = await readdir(server.options.mediaFolder, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

test.each(["jpeg", "png", "webp"] as const)(
  "a %s comes back as it was sent, under its true type",
  async (format) => {
    const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: "green" } })
      .toFormat(format)
      .toBuffer();
    expect((await upload(bytes)).body).toEqual({ remoteKey: photoId });
    const file = await driver.get(`/files/${photoId}`);
    expect(file.bytes).toEqual(bytes);
    expect(file.headers.get("content-type")).toBe(`image/${format}`);
    expect(file.headers.get("content-disposition")).toBe(
      `attachment; filename="${photoId}.${format}"`,
    );
  },
);

test("the file may come before the fields", async () => {
  const form = new FormData();
  for (const [name, value] of [...photoForm(photoId, "slip", somePhoto(300_000))].reverse())
    form.append(name, value);
  expect(await driver.ok("POST", "/media", form)).toEqual({ remoteKey: photoId });
});

test("repeats, at once or with other bytes, keep the first photo", async () => {
  const first = somePhoto();
  expect(await together(5, () => upload(first))).toEqual({ 200: 5 });
  expect((await upload(somePhoto())).body).toEqual({ remoteKey: photoId });
  expect((await driver.get(`/files/${photoId}`)).bytes).toEqual(first);
  expect(await storedFiles()).toEqual([photoId]);
});

test("the file and its folder's entry are flushed before the reply", async () => {
  const handle = await open(import.meta.filename);
  await handle.close();
  using sync = vi.spyOn(Object.getPrototypeOf(handle), "sync");
  await upload();
  // The third is the entry of the folder itself, which this first photo made.
  expect(sync).toHaveResolvedTimes(3);
});

test("10 MB is taken, and more is refused by name", async () => {
  for (const bytes of [MAX_PHOTO_BYTES + 1, 3 * MAX_PHOTO_BYTES]) {
    const { status, body } = await upload(somePhoto(bytes));
    expect({ status, ...body }).toEqual({
      status: 413,
      code: "photo_too_large",
      message: expect.stringContaining("10 MB"),
    });
  }
  expect(await storedFiles()).toEqual([]);
  expect((await upload(somePhoto(MAX_PHOTO_BYTES))).status).toBe(200);
});

test.each([
  ["<svg xmlns='http://www.w3.org/2000/svg'><script>alert(1)</script></svg>", "photo_not_an_image"],
  ["%PDF-1.7", "photo_not_an_image"],
  ["GIF89a", "photo_not_an_image"],
  ["", "photo_required"],
])("%j is refused, whatever type it claims", async (content, code) => {
  expect(await upload(Buffer.from(content))).toMatchObject({ status: 422, body: { code } });
  expect(await storedFiles()).toEqual([]);
});

test("an id that is a path, and a body that is no form, are refused", async () => {
  expect((await driver.post("/media", photoForm("../../escape", "slip"))).status).toBe(422);
  expect((await driver.post("/media", { photoId })).status).toBe(400);
  expect(
    (await driver.post("/media", "junk", { "content-type": "multipart/form-data; boundary=x" }))
      .status,
  ).toBe(400);
  expect((await driver.get("/files/..%2F..%2Fescape")).status).toBe(404);
  expect(await storedFiles()).toEqual([]);
});

test.each([10, 150, 100_000, 400_000])(
  "an upload cut off at %i bytes leaves nothing, and can be sent again",
  async (bytes) => {
    using withDraft = vi.spyOn(server.app.get(MediaFolder), "withDraft");
    const form = new Response(photoForm(photoId, "slip", somePhoto(500_000)));
    const headers = {
      authorization: `Bearer ${driver.token}`,
      "content-type": form.headers.get("content-type")!,
    };
    const cut = request(`${server.url}/media`, { method: "POST", headers });
    cut.write(Buffer.from(await form.arrayBuffer(), 0, bytes));
    await vi.waitFor(() => expect(withDraft).toHaveBeenCalled(), 30_000);
    await once(cut.destroy(), "error");
    await expect(withDraft.mock.results[0].value).rejects.toThrow();
    expect(await storedFiles()).toEqual([]);
    expect((await driver.get(`/files/${photoId}`)).status).toBe(404);
    expect((await upload()).status).toBe(200);
  },
);

test.each(["fill", "keep"] as const)(
  "a full disk at %s is a failure to try again, and no record can name the photo",
  async (step) => {
    const full = Object.assign(new Error("ENOSPC: no space left on device"), { syscall: "write" });
    vi.spyOn(server.app.get(MediaFolder), step).mockRejectedValueOnce(full);
    using printed = vi.spyOn(console, "error").mockReturnValue();
    expect((await upload()).body).toEqual({
      code: "server_error",
      message: "The server failed. Try again later.",
    });
    expect(printed).toHaveBeenCalledWith(expect.stringContaining("ENOSPC"));
    const { body } = await driver.sync(
      "custodyItem",
      "create",
      expense({ receiptPhotoId: photoId }),
    );
    expect(body.code).toBe("photo_missing");
    expect((await upload()).status).toBe(200);
  },
);

test("one driver cannot fill the disk", async () => {
  await server.app.get(Throttle).take(DAILY_UPLOAD, driver.id, DAILY_UPLOAD.limit);
  const beforeCountIsShared = await driver.upload("slip", somePhoto(MAX_PHOTO_BYTES));
  expect((await upload(somePhoto(MAX_PHOTO_BYTES))).status).toBe(429);
  expect((await upload()).status).toBe(429);
  expect(await storedFiles()).toEqual([beforeCountIsShared]);
});
