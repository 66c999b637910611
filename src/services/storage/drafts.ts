import { z } from "zod";
import type { Shelf } from "./shelf";

export const DRAFT_PREFIX = "draft/";
const CAPTURE_KEY = "capture";

const draftSchema = z.object({
  /** Chosen when the form opens, so that submitting twice, or again after a crash, makes one record. */
  recordId: z.string(),
  /** What the form was filled in against, such as the previous shift. Once that has changed, the draft is stale. */
  basis: z.string(),
  values: z.record(z.string(), z.unknown()),
});
export type Draft = z.output<typeof draftSchema>;

/** Which photo field, on which screen, has the camera open. */
const captureSchema = z.object({ field: z.string(), href: z.string() });
export type Capture = z.output<typeof captureSchema>;

/** Forms in progress, kept so that they outlive the app. */
export class Drafts {
  private readonly drafts = new Map<string, Draft | undefined>();
  /** Set when the system ended the app behind the camera, until that field has its photo back. */
  interruptedCapture: Capture | undefined;

  constructor(private readonly shelf: Shelf) {
    for (const key of shelf.keys(DRAFT_PREFIX)) {
      this.drafts.set(key.slice(DRAFT_PREFIX.length), shelf.read(key, draftSchema));
    }
    this.interruptedCapture = shelf.read(CAPTURE_KEY, captureSchema);
    // The system offers the photo once, so a later launch must not return to that form.
    if (this.interruptedCapture) void shelf.release([CAPTURE_KEY]);
  }

  get(form: string): Draft | undefined {
    return this.drafts.get(form);
  }

  save(form: string, draft: Draft): Promise<void> {
    this.drafts.set(form, draft);
    return this.shelf.writeIfRoom(DRAFT_PREFIX + form, draft);
  }

  async clear(form: string): Promise<void> {
    this.drafts.delete(form);
    await this.shelf.release([DRAFT_PREFIX + form]);
  }

  clearWhere(isSpent: (draft: Draft) => boolean): void {
    for (const [form, draft] of this.drafts) if (draft && isSpent(draft)) void this.clear(form);
  }

  beginCapture(capture: Capture): Promise<void> {
    return this.shelf.writeIfRoom(CAPTURE_KEY, capture);
  }

  async endCapture(): Promise<void> {
    this.interruptedCapture = undefined;
    await this.shelf.release([CAPTURE_KEY]);
  }
}
