import { join } from "node:path";
import { MediaFolder, type StoredFile } from "../platform/media-folder";

export const PAYSLIPS_SUBFOLDER = "payslips";

/** The payslips that companies gave as PDFs. They lie apart from photos, whose keys a driver chooses. */
export class CompanyPdfs {
  private constructor(
    private readonly media: MediaFolder,
    private readonly shelf: MediaFolder,
  ) {}

  static async open(media: MediaFolder): Promise<CompanyPdfs> {
    return new CompanyPdfs(media, await MediaFolder.open(join(media.path, PAYSLIPS_SUBFOLDER)));
  }

  async store(pdfKey: string, pdf: Uint8Array): Promise<void> {
    await this.media.withDraft(async (draft) => {
      await this.media.fill(draft, pdf);
      await this.shelf.keep(draft, pdfKey);
    });
  }

  read(pdfKey: string): Promise<StoredFile | null> {
    return this.shelf.read(pdfKey);
  }

  remove(pdfKey: string): Promise<void> {
    return this.shelf.remove(pdfKey);
  }
}
