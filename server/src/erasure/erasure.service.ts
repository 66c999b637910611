import { MINUTE_MS } from "@driver-shifts/domain/calendar";
import { Injectable, type OnModuleDestroy, type OnModuleInit } from "@nestjs/common";
import { and, eq, inArray, isNotNull, isNull } from "drizzle-orm";
import { DeletionService } from "../accounts/deletion.service";
import { Database } from "../database/database";
import { sessions } from "../database/schema/access";
import { payslips } from "../database/schema/career";
import { drivers, people } from "../database/schema/people";
import { photos } from "../database/schema/records";
import { CompanyPdfs } from "../documents/company-pdfs";
import { Clock } from "../platform/clock";
import { Log, loggable } from "../platform/log";
import { MediaFolder } from "../platform/media-folder";
import { repeat } from "../platform/repeat";
import { anonymise } from "./anonymise";

export const ERASURE_EVERY_MS = 5 * MINUTE_MS;

/** Only erasure takes an employment's number away. */
const IS_ERASED = isNull(drivers.phone);

/**
 * Erases the people whose time to cancel has passed. A person goes in one transaction. Their files
 * go afterwards, each before the row that names it, so any instance can finish what a crash cut short.
 */
@Injectable()
export class ErasureService implements OnModuleInit, OnModuleDestroy {
  private stop?: () => Promise<void>;

  constructor(
    private readonly database: Database,
    private readonly deletion: DeletionService,
    private readonly media: MediaFolder,
    private readonly companyPdfs: CompanyPdfs,
    private readonly clock: Clock,
    private readonly logger: Log,
  ) {}

  onModuleInit(): void {
    const schedule = { name: "erasure", everyMs: ERASURE_EVERY_MS, logger: this.logger };
    this.stop = repeat(schedule, () => this.run());
  }

  async onModuleDestroy(): Promise<void> {
    await this.stop?.();
  }

  async run(): Promise<void> {
    const due = this.database.select({ id: people.id }).from(people).where(this.deletion.isDue());
    await this.forEach(await due, (id) => this.erasePerson(id));
    await this.removePhotos();
    await this.removePayslipPdfs();
  }

  private async erasePerson(personId: string): Promise<void> {
    const isStillDue = and(eq(people.id, personId), this.deletion.isDue());
    // Sessions end first, or a change that waited for the locks below would be stored after them.
    await this.database
      .delete(sessions)
      .where(
        inArray(
          sessions.personId,
          this.database.select({ id: people.id }).from(people).where(isStillDue),
        ),
      );

    await this.database.transaction(async (transaction) => {
      const employments = transaction.select().from(drivers).where(eq(drivers.personId, personId));
      // Employments are locked before the person, as they are at sign-in.
      await employments.orderBy(drivers.id).for("update");
      const [person] = await transaction.select().from(people).where(isStillDue).for("update");
      if (!person) return;
      for (const { id } of await employments) await anonymise(transaction, id, this.clock.now());
      await transaction.delete(people).where(eq(people.id, personId));
    });
  }

  /** Also catches an upload that was under way during the erasure. */
  private async removePhotos(): Promise<void> {
    const left = await this.database
      .select({ id: photos.id })
      .from(photos)
      .innerJoin(drivers, and(eq(drivers.id, photos.driverId), IS_ERASED));
    await this.forEach(left, async (id) => {
      await this.media.remove(id);
      await this.database.delete(photos).where(eq(photos.id, id));
    });
  }

  private async removePayslipPdfs(): Promise<void> {
    const left = await this.database
      .select({ id: payslips.pdfKey })
      .from(payslips)
      .innerJoin(drivers, and(eq(drivers.id, payslips.driverId), IS_ERASED))
      .where(isNotNull(payslips.companyPdfSha256));
    await this.forEach(left, async (key) => {
      await this.companyPdfs.remove(key);
      await this.database
        .update(payslips)
        .set({ companyPdfSha256: null })
        .where(eq(payslips.pdfKey, key));
    });
  }

  /** One that fails is tried again at the next run, and holds up no other. */
  private async forEach(
    rows: { id: string }[],
    erase: (id: string) => Promise<void>,
  ): Promise<void> {
    for (const { id } of rows) {
      await erase(id).catch((error: unknown) =>
        this.logger.error(loggable(error), "Erasure failed"),
      );
    }
  }
}
