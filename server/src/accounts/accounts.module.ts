import { Global, Module } from "@nestjs/common";
import { APP_GUARD } from "@nestjs/core";
import { AccessTokens } from "./access-tokens";
import { AuthController } from "./auth.controller";
import { DeletionService } from "./deletion.service";
import { DriverRateLimit } from "./driver-rate-limit";
import { DriverGuard } from "./driver.guard";
import { InvitationsService } from "./invitations.service";
import { OneTimeCodesService } from "./one-time-codes.service";
import { OtherSessionsController } from "./other-sessions.controller";
import { SessionsService } from "./sessions.service";
import { SignInService } from "./sign-in.service";

const SHARED = [
  DeletionService,
  DriverRateLimit,
  InvitationsService,
  OneTimeCodesService,
  SessionsService,
];

@Global()
@Module({
  controllers: [AuthController, OtherSessionsController],
  providers: [
    ...SHARED,
    AccessTokens,
    SignInService,
    { provide: APP_GUARD, useClass: DriverGuard },
  ],
  exports: SHARED,
})
export class AccountsModule {}
