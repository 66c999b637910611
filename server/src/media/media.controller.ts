import { PHOTO_KINDS, storedPhotoSchema, type StoredPhoto } from "@driver-shifts/domain/wire/photo";
import { id } from "@driver-shifts/domain/wire/values";
import { Controller, Get, Param, Post, Req, StreamableFile } from "@nestjs/common";
import { ApiBody, ApiConsumes, ApiOperation } from "@nestjs/swagger";
import type { FastifyRequest } from "fastify";
import { DocumentsService } from "../documents/documents.service";
import { CurrentDriver, type SignedInDriver } from "../http/access";
import { notFound } from "../http/api-error";
import { Answers } from "../http/openapi";
import { MediaFolder } from "../platform/media-folder";
import { receivePhoto } from "./photo-upload";
import { PhotosService } from "./photos.service";

@Controller()
export class MediaController {
  constructor(
    private readonly media: MediaFolder,
    private readonly photos: PhotosService,
    private readonly documents: DocumentsService,
  ) {}

  @Post("media")
  @ApiConsumes("multipart/form-data")
  @ApiBody({
    schema: {
      type: "object",
      required: ["photoId", "kind", "file"],
      properties: {
        photoId: { type: "string", format: "uuid" },
        kind: { type: "string", enum: [...PHOTO_KINDS] },
        file: { type: "string", format: "binary" },
      },
    },
  })
  @Answers(storedPhotoSchema, "Upload a photo")
  upload(
    @Req() request: FastifyRequest,
    @CurrentDriver() driver: SignedInDriver,
  ): Promise<StoredPhoto> {
    return this.media.withDraft(async (draft) => {
      const photo = await receivePhoto(request, (content) => this.media.fill(draft, content));
      await this.photos.keep(draft, photo, driver);
      return { remoteKey: photo.photoId };
    });
  }

  @Get("files/:key")
  @ApiOperation({ summary: "One of the driver's own photos or PDFs" })
  async file(
    @Param("key") named: string,
    @CurrentDriver() driver: SignedInDriver,
  ): Promise<StreamableFile> {
    const key = id.safeParse(named).data;
    const file =
      key &&
      ((await this.photos.readOwn(key, driver)) ?? (await this.documents.pdfFor(driver, key)));
    if (!file) throw notFound("The file");
    return file;
  }
}
