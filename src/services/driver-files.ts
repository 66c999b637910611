import type { Api } from "./api/api";
import { ApiError } from "./api/http";
import type { Download, Folder } from "./ports";

const PHOTO_ENDING = ".jpg";
const PDF_START = /^%PDF-/;
const IMAGE_START = /^(\xff\xd8|\x89PNG|RIFF)/;
const IDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** One driver's photos and PDFs: on the phone if they are there, and otherwise fetched and kept. */
export class DriverFiles {
  constructor(
    private readonly folder: Folder,
    private readonly api: Api,
  ) {}

  keepPhoto(photoId: string, temporaryUri: string): Promise<void> {
    return this.folder.keep(photoId + PHOTO_ENDING, temporaryUri);
  }

  photoBlob(photoId: string): Promise<Blob | null> {
    return this.folder.blob(photoId + PHOTO_ENDING);
  }

  photoUri(photoId: string): Promise<string> {
    return this.localCopy(photoId, PHOTO_ENDING, IMAGE_START);
  }

  pdfUri(pdfKey: string, onProgress?: Download["onProgress"]): Promise<string> {
    return this.localCopy(pdfKey, ".pdf", PDF_START, onProgress);
  }

  /** Removes each photo whose id is nowhere in the text. Going by text also spares the photos of a value that cannot be read. */
  async prunePhotos(textInUse: () => string): Promise<void> {
    const names = await this.folder.names();
    const inUse = new Set(
      textInUse()
        .match(IDS)
        ?.map((photoId) => photoId + PHOTO_ENDING),
    );
    for (const name of names) {
      if (name.endsWith(PHOTO_ENDING) && !inUse.has(name)) await this.folder.remove(name);
    }
  }

  private async localCopy(
    key: string,
    ending: string,
    start: RegExp,
    onProgress: Download["onProgress"] = () => undefined,
  ): Promise<string> {
    const safeKey = encodeURIComponent(key);
    const name = safeKey + ending;
    const kept = await this.folder.uri(name);
    if (kept !== null) return kept;
    const { uri, bytes } = await this.api.download(`/files/${safeKey}`, onProgress);
    // A Wi-Fi login page answers 200 too, and must not be kept as the file.
    if (!start.test(String.fromCharCode(...bytes.subarray(0, 8))))
      throw new ApiError("no_connection");
    await this.folder.keep(name, uri);
    return (await this.folder.uri(name)) ?? uri;
  }
}
