import { DAY_MS } from "@driver-shifts/domain/calendar";
import { Injectable, StreamableFile } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import { Database } from "../database/database";
import { photos } from "../database/schema/records";
import type { SignedInDriver } from "../http/access";
import { notFound } from "../http/api-error";
import { Clock } from "../platform/clock";
import { MediaFolder } from "../platform/media-folder";
import { Throttle, type ThrottleRule } from "../platform/throttle";
import type { ReceivedPhoto } from "./photo-upload";

/** Thousands of photos as the app sends them, yet too little for one account to fill the disk. */
export const DAILY_UPLOAD: ThrottleRule = {
  name: "kilobytes of photos from one driver",
  limit: 1_000_000,
  windowMs: DAY_MS,
};

@Injectable()
export class PhotosService {
  constructor(
    private readonly database: Database,
    private readonly media: MediaFolder,
    private readonly throttle: Throttle,
    private readonly clock: Clock,
  ) {}

  /** The row commits only once the file is in place. A repeat keeps the first bytes, so evidence cannot be swapped. */
  async keep(draft: string, photo: ReceivedPhoto, driver: SignedInDriver): Promise<void> {
    const { photoId: id, kind, contentType, bytes } = photo;
    const { driverId, companyId } = driver;
    await this.throttle.take(DAILY_UPLOAD, driverId, Math.ceil(bytes / 1000));
    await this.database.transaction(async (transaction) => {
      const [added] = await transaction
        .insert(photos)
        .values({ id, kind, contentType, driverId, companyId, createdAt: this.clock.now() })
        .onConflictDoNothing()
        .returning({ id: photos.id });
      if (added) await this.media.keep(draft, id);
      else if (!(await this.typeOfOwn(id, driver, transaction))) throw notFound("The photo");
    });
  }

  async readOwn(id: string, driver: SignedInDriver): Promise<StreamableFile | null> {
    const type = await this.typeOfOwn(id, driver, this.database);
    if (!type) return null;
    const file = await this.media.read(id);
    const disposition = `attachment; filename="${id}.${type.replace("image/", "")}"`;
    return file && new StreamableFile(file.stream, { type, disposition, length: file.bytes });
  }

  private async typeOfOwn(
    id: string,
    { driverId }: SignedInDriver,
    database: Database,
  ): Promise<string | undefined> {
    const [photo] = await database
      .select({ contentType: photos.contentType })
      .from(photos)
      .where(and(eq(photos.id, id), eq(photos.driverId, driverId)));
    return photo?.contentType;
  }
}
