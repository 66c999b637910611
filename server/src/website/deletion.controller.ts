import { DAY_MS } from "@driver-shifts/domain/calendar";
import { readCode } from "@driver-shifts/domain/digits";
import { DELETION_GRACE_DAYS } from "@driver-shifts/domain/limits";
import { Body, Controller, Get, Post, Res } from "@nestjs/common";
import { ApiExcludeController } from "@nestjs/swagger";
import { eq } from "drizzle-orm";
import type { FastifyReply } from "fastify";
import { DeletionService } from "../accounts/deletion.service";
import { codeExpired, OneTimeCodesService } from "../accounts/one-time-codes.service";
import { requirePhone } from "../accounts/phone";
import { Database } from "../database/database";
import { people } from "../database/schema/people";
import { Public } from "../http/access";
import { CallerAddress } from "../http/caller-address";
import { Clock } from "../platform/clock";
import {
  codePage,
  deletionFormSchema,
  outcomePage,
  phonePage,
  type DeletionForm,
} from "./deletion-pages";
import { PATHS, sendPage } from "./page";
import { CurrentVisitor, Visitor } from "./visitor";

const purpose = "deletion";

@Public()
@ApiExcludeController()
@Controller(PATHS.deletion)
export class DeletionController {
  constructor(
    private readonly database: Database,
    private readonly codes: OneTimeCodesService,
    private readonly deletion: DeletionService,
    private readonly clock: Clock,
  ) {}

  /** A browser that reopens the last step asks for it with GET. */
  @Get(["", "confirm"])
  start(@CurrentVisitor() visitor: Visitor, @Res() reply: FastifyReply): void {
    sendPage(reply, visitor, phonePage(visitor));
  }

  @Post()
  async sendCode(
    @Body({ schema: deletionFormSchema }) form: DeletionForm,
    @CallerAddress() address: string,
    @CurrentVisitor() visitor: Visitor,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    try {
      const phone = requirePhone(form.phone);
      await this.codes.sendIfKnown({ phone, purpose, address, language: visitor.language });
      sendPage(reply, visitor, codePage(visitor, { ...form, phone }));
    } catch (error) {
      sendPage(reply, visitor, phonePage(visitor, form, visitor.explain(error, this.clock.now())));
    }
  }

  @Post("confirm")
  async confirm(
    @Body({ schema: deletionFormSchema }) form: DeletionForm,
    @CallerAddress() address: string,
    @CurrentVisitor() visitor: Visitor,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const page = await this.grant(form, address).then(
      (erasedAt) => outcomePage(visitor, erasedAt),
      (error: unknown) => codePage(visitor, form, visitor.explain(error, this.clock.now())),
    );
    sendPage(reply, visitor, page);
  }

  /** Gives the time at which the account will be erased, or null if it stays. */
  private async grant(form: DeletionForm, address: string): Promise<number | null> {
    const phone = requirePhone(form.phone);
    await this.codes.verify({ phone, purpose, address, otp: readCode(form.otp) });
    const [person] = await this.database.select().from(people).where(eq(people.phone, phone));
    if (!person) throw codeExpired();
    if (form.wish === "request") {
      return (await this.deletion.request(person.id)).getTime() + DELETION_GRACE_DAYS * DAY_MS;
    }
    await this.deletion.cancel(person.id);
    return null;
  }
}
