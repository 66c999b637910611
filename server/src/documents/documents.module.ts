import { Global, Module } from "@nestjs/common";
import { MediaFolder } from "../platform/media-folder";
import { CompanyPdfs } from "./company-pdfs";
import { DocumentsService } from "./documents.service";

@Global()
@Module({
  providers: [
    DocumentsService,
    { provide: CompanyPdfs, inject: [MediaFolder], useFactory: CompanyPdfs.open },
  ],
  exports: [DocumentsService, CompanyPdfs],
})
export class DocumentsModule {}
