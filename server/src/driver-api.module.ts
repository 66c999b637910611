import { Module } from "@nestjs/common";
import { CareerController } from "./career/career.controller";
import { DocumentsModule } from "./documents/documents.module";
import { DriverController } from "./driver/driver.controller";
import { FleetController } from "./fleet/fleet.controller";
import { ZoneCache } from "./fleet/zone-cache";
import { MediaController } from "./media/media.controller";
import { PhotosService } from "./media/photos.service";
import { RecordsController } from "./records/records.controller";
import { OwnShiftsController } from "./shifts/own-shifts.controller";
import { SyncController } from "./sync/sync.controller";
import { SyncService } from "./sync/sync.service";

/** Every route that a signed-in driver calls. */
@Module({
  imports: [DocumentsModule],
  controllers: [
    CareerController,
    DriverController,
    FleetController,
    MediaController,
    OwnShiftsController,
    RecordsController,
    SyncController,
  ],
  providers: [PhotosService, SyncService, ZoneCache],
})
export class DriverApiModule {}
