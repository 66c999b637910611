import { expect, test } from "@jest/globals";
import { basename } from "node:path";
import sharp from "sharp";
import { recoverPhoto, takePhoto } from "@/services/device/camera";
import { odometerPicture } from "../support/camera-pictures";
import { camera } from "./fakes/camera";
import { disk } from "./fakes/disk";

test("a 12-megapixel photo becomes one small file without the camera's tags, never decoded whole", async () => {
  camera.sees = await odometerPicture(12000, 4000);
  expect((await sharp(camera.sees).metadata()).exif).toBeDefined();
  const { uri } = await takePhoto();

  const { format, size, width, exif } = await sharp(disk.read(uri)).metadata();
  expect({ format, width, exif }).toEqual({ format: "jpeg", width: 1600, exif: undefined });
  expect(size).toBeLessThanOrEqual(200_000);
  expect(camera.mostPixelsDecoded).toBe(1600 * 1200);
  expect(disk.cached()).toEqual([basename(uri)]);
});

test("a photo of pure grain gives up pixels until it fits", async () => {
  const noise = { type: "gaussian", mean: 128, sigma: 90 };
  camera.sees = await sharp({
    create: { width: 1200, height: 1600, channels: 3, background: "grey", noise },
  })
    .jpeg()
    .toBuffer();
  const { uri } = await takePhoto();

  const { size, height } = await sharp(disk.read(uri)).metadata();
  expect(size).toBeLessThanOrEqual(200_000);
  expect(height).toBeLessThan(1600);
  expect(disk.cached()).toEqual([basename(uri)]);
});

test("backing out of the camera gives nothing, now or later", async () => {
  expect(await takePhoto()).toBe("cancelled");
  expect(await recoverPhoto()).toBe("cancelled");
});

test.each([{ allowed: false }, { storageAllowed: false }])(
  "with %j the camera is denied",
  async (refusal) => {
    Object.assign(camera, refusal);
    expect(await takePhoto()).toBe("denied");
    expect(camera.opened).toBe(0);
  },
);

test("a file that is no picture is a failure, not a photo", async () => {
  camera.sees = Buffer.from("the camera app crashed");
  await expect(takePhoto()).rejects.toThrow();
});
