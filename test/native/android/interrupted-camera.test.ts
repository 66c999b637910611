import { expect, test } from "@jest/globals";
import { recoverPhoto, takePhoto } from "@/services/device/camera";
import { slipPicture } from "../../support/camera-pictures";
import { camera } from "../fakes/camera";
import { eventually } from "../support/eventually";

async function interrupted(sees: Buffer | null) {
  Object.assign(camera, { sees, endsApp: true, opened: 0 });
  void takePhoto();
  await eventually(() => expect(camera.opened).toBe(1));
  camera.endsApp = false;
}

test("the photo is recovered once, and a picker left waiting is freed by one reload", async () => {
  await interrupted(await slipPicture());
  expect(await recoverPhoto()).toEqual({ uri: expect.stringMatching(/\.jpg$/) });
  expect(await recoverPhoto()).toBe("cancelled");

  expect(globalThis.expo.reloadAppAsync).not.toHaveBeenCalled();
  await takePhoto();
  await takePhoto();
  expect(globalThis.expo.reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("an earlier photo is not taken for one that the driver backed out of", async () => {
  await interrupted(await slipPicture());
  await interrupted(null);
  expect(await recoverPhoto()).toBe("cancelled");
});
