import { Global, Module } from "@nestjs/common";
import { MediaFolder } from "../platform/media-folder";
import { CompanyPdfs } from "./company-pdfs";
import { DocumentsService } from "./documents.service";
import { Typesetter } from "./typesetter";

@Global()
@Module({
  providers: [
    DocumentsService,
    Typesetter,
    { provide: CompanyPdfs, inject: [MediaFolder], useFactory: CompanyPdfs.open },
  ],
  exports: [DocumentsService, CompanyPdfs],
})
export class DocumentsModule {}
