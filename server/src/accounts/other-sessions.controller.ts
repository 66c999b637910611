import { otherSessionSchema, type OtherSession } from "@driver-shifts/domain/wire/account";
import { Controller, Delete, Get } from "@nestjs/common";
import { CurrentDriver, type SignedInDriver } from "../http/access";
import { Answers } from "../http/openapi";
import { SessionsService } from "./sessions.service";

@Controller("driver/other-sessions")
export class OtherSessionsController {
  constructor(private readonly sessions: SessionsService) {}

  @Get()
  @Answers(otherSessionSchema.array(), "The driver's sessions on other phones")
  list(@CurrentDriver() driver: SignedInDriver): Promise<OtherSession[]> {
    return this.sessions.listOthers(driver);
  }

  @Delete()
  @Answers(otherSessionSchema.array(), "End the driver's sessions on other phones")
  async end(@CurrentDriver() driver: SignedInDriver): Promise<OtherSession[]> {
    await this.sessions.endOthers(driver);
    return this.list(driver);
  }
}
