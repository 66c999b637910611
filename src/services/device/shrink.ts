import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { dispose, sizeOf } from "./temporary-files";

const MAX_UPLOAD_BYTES = 200_000;

/** Quality gives way before size does, since small print needs the pixels. */
const STEPS = [
  { longEdge: 1600, compress: 0.6 },
  { longEdge: 1600, compress: 0.35 },
  { longEdge: 1280, compress: 0.35 },
  { longEdge: 1024, compress: 0.3 },
  { longEdge: 720, compress: 0.3 },
];

async function encode(
  uri: string,
  { longEdge, compress }: (typeof STEPS)[number],
): Promise<string> {
  // Bounds apply while decoding: whole, a 50-megapixel photo would take 200 MB of a cheap phone's memory.
  const context = ImageManipulator.manipulate(uri, { maxWidth: longEdge, maxHeight: longEdge });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress });
  image.release();
  context.release();
  return saved.uri;
}

/** Encodes the photo again, which also drops the camera's GPS tags, and removes the original. */
export async function shrink(originalUri: string): Promise<string> {
  for (const step of STEPS) {
    const uri = await encode(originalUri, step);
    if (step === STEPS.at(-1) || (await sizeOf(uri)) <= MAX_UPLOAD_BYTES) {
      dispose(originalUri);
      return uri;
    }
    dispose(uri);
  }
  throw new Error("There is no step to shrink a photo by.");
}
