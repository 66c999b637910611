import { MINUTE_MS } from "@driver-shifts/domain/calendar";
import { CERTIFICATE_WORDING, certificateFacts } from "@driver-shifts/domain/certificate-wording";
import { readCode } from "@driver-shifts/domain/digits";
import { Controller, Get, Param, Query, Res } from "@nestjs/common";
import { ApiExcludeController } from "@nestjs/swagger";
import { eq } from "drizzle-orm";
import type { FastifyReply } from "fastify";
import { Database } from "../database/database";
import { certificates } from "../database/schema/career";
import { Public } from "../http/access";
import { CallerAddress } from "../http/caller-address";
import { Clock } from "../platform/clock";
import { Throttle, type ThrottleRule } from "../platform/throttle";
import { PATHS, sendPage, typedText, type Page } from "./page";
import { CurrentVisitor, Visitor, type Refusal } from "./visitor";

const CHECKS: ThrottleRule = {
  name: "certificate checks from one address",
  limit: 60,
  windowMs: 10 * MINUTE_MS,
};

function formPage({ words, language }: Visitor, value = "", refusal?: Refusal): Page {
  const { title, intro, button } = words.verify;
  const attributes = { name: "code", value, autocomplete: "off", autocapitalize: "characters" };
  const field = { label: CERTIFICATE_WORDING[language].code, attributes };
  const path = PATHS.verify;
  return { path, title, intro, refusal, form: { method: "get", action: path, field, button } };
}

function genuinePage(
  { words, language }: Visitor,
  certificate: typeof certificates.$inferSelect,
): Page {
  const { title, code } = CERTIFICATE_WORDING[language];
  const { headline, facts } = certificateFacts(certificate, language);
  return {
    path: `${PATHS.verify}/${certificate.verificationCode}`,
    title,
    success: words.verify.genuine,
    certificate: [headline, ...facts, { label: code, value: certificate.verificationCode }],
    next: { path: PATHS.verify, label: words.verify.another },
  };
}

@Public()
@ApiExcludeController()
@Controller(PATHS.verify)
export class VerifyController {
  constructor(
    private readonly database: Database,
    private readonly throttle: Throttle,
    private readonly clock: Clock,
  ) {}

  @Get(["", ":code"])
  async verify(
    @Param("code", { schema: typedText }) scanned: string,
    @Query("code", { schema: typedText }) typed: string,
    @CallerAddress() address: string,
    @CurrentVisitor() visitor: Visitor,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const code = scanned || typed;
    if (!code) return sendPage(reply, visitor, formPage(visitor));
    const page = await this.lookUp(code, address, visitor).catch((error: unknown) =>
      formPage(visitor, code, visitor.explain(error, this.clock.now())),
    );
    sendPage(reply, visitor, page);
  }

  private async lookUp(typed: string, address: string, visitor: Visitor): Promise<Page> {
    await this.throttle.take(CHECKS, address);
    const code = readCode(typed).replace(/\W/g, "");
    const [certificate] = await this.database
      .select()
      .from(certificates)
      .where(eq(certificates.verificationCode, code));
    return certificate
      ? genuinePage(visitor, certificate)
      : formPage(visitor, typed, { status: 404, error: visitor.words.verify.unknown });
  }
}
