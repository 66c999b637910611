import { randomUUID } from "node:crypto";
import { rmSync } from "node:fs";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { disk } from "./disk";

export const newCamera = () => ({
  allowed: true,
  /** Android 9 and older ask for it when the camera is called. */
  storageAllowed: true,
  /** Null when the driver backs out. */
  sees: null as Buffer | null,
  /** The system ends the app to give the camera its memory, so the call never answers. */
  endsApp: false,
  opened: 0,
  mostPixelsDecoded: 0,
});
export const camera = newCamera();

export const ExponentImagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: camera.allowed }),
  async launchCameraAsync() {
    if (!camera.allowed || !camera.storageAllowed)
      throw Object.assign(new Error("User rejected permissions"), {
        code: "ERR_USER_REJECTED_PERMISSIONS",
      });
    camera.opened += 1;
    const uri = disk.cache(`ImagePicker/${randomUUID()}.jpeg`, camera.sees ?? "");
    if (camera.endsApp) return new Promise(() => {});
    if (camera.sees) return { canceled: false, assets: [{ uri }] };
    rmSync(fileURLToPath(uri));
    return { canceled: true, assets: null };
  },
};

/** Both platforms decode upright and within the bounds, and save the pixels without any tag. */
export const ExpoImageManipulator = {
  manipulate: (uri: string, { maxWidth, maxHeight } = {}) => ({
    release() {},
    async renderAsync() {
      const { data, info } = await sharp(disk.read(uri))
        .autoOrient()
        .resize(maxWidth, maxHeight, { fit: "inside", withoutEnlargement: true })
        .raw()
        .toBuffer({ resolveWithObject: true });
      camera.mostPixelsDecoded = Math.max(camera.mostPixelsDecoded, info.width * info.height);
      return {
        release() {},
        async saveAsync({ format, compress }) {
          const encoded = sharp(data, { raw: info }).toFormat(format, {
            quality: Math.trunc(compress * 100),
          });
          return { uri: disk.cache(`${randomUUID()}.jpg`, await encoded.toBuffer()) };
        },
      };
    },
  }),
};
