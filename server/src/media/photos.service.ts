import { DAY_MS } from "@driver-shifts/domain/calendar";
import { Injectable, type StreamableFile } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import { Database, type Prepared } from "../database/database";
import { photos } from "../database/schema/records";
import type { SignedInDriver } from "../http/access";
import { notFound } from "../http/api-error";
import { attachment } from "../http/attachment";
import { BatchedThrottle } from "../platform/batched-throttle";
import { Clock } from "../platform/clock";
import { MediaFolder } from "../platform/media-folder";
import { Throttle, type ThrottleRule } from "../platform/throttle";
import type { ReceivedPhoto } from "./photo-upload";

const { placeholder } = sql;

/** Thousands of photos as the app sends them, yet too little for one account to fill the disk. */
export const DAILY_UPLOAD: ThrottleRule = {
  name: "kilobytes of photos from one driver",
  limit: 1_000_000,
  windowMs: DAY_MS,
};

@Injectable()
export class PhotosService {
  private readonly quota: BatchedThrottle;
  private readonly find: Prepared<typeof photos.$inferSelect>;
  private readonly findOrAdd: Prepared<typeof photos.$inferSelect>;

  constructor(
    database: Database,
    throttle: Throttle,
    private readonly media: MediaFolder,
    private readonly clock: Clock,
  ) {
    this.quota = new BatchedThrottle(throttle, DAILY_UPLOAD);
    this.find = database
      .select()
      .from(photos)
      .where(eq(photos.id, placeholder("photoId")))
      .prepare("find_photo");
    this.findOrAdd = database
      .insert(photos)
      .values({
        id: placeholder("photoId"),
        companyId: placeholder("companyId"),
        driverId: placeholder("driverId"),
        createdAt: placeholder("now"),
        kind: placeholder("kind"),
        contentType: placeholder("contentType"),
      })
      .onConflictDoUpdate({ target: photos.id, set: { kind: photos.kind } })
      .returning()
      .prepare("find_or_add_photo");
  }

  /** The row is added only once the file is in place. A repeat keeps the first bytes, so evidence cannot be swapped. */
  async keep(draft: string, photo: ReceivedPhoto, driver: SignedInDriver): Promise<void> {
    const { photoId, bytes } = photo;
    await this.quota.take(driver.driverId, Math.ceil(bytes / 1000));
    let [stored] = await this.find.execute({ photoId });
    if (!stored) {
      await this.media.keep(draft, photoId);
      [stored] = await this.findOrAdd.execute({ ...photo, ...driver, now: this.clock.now() });
    }
    if (stored?.driverId !== driver.driverId) throw notFound("The photo");
  }

  async readOwn(photoId: string, { driverId }: SignedInDriver): Promise<StreamableFile | null> {
    const [photo] = await this.find.execute({ photoId });
    if (photo?.driverId !== driverId) return null;
    const file = await this.media.read(photoId);
    return file && attachment(photoId, photo.contentType, file);
  }
}
