import { Injectable, type CanActivate, type ExecutionContext } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import type { FastifyRequest } from "fastify";
import { ACCESS, bearerToken, type Access } from "../http/access";
import { unauthorized } from "../http/api-error";
import { AccessTokens } from "./access-tokens";
import { DriverRateLimit } from "./driver-rate-limit";
import { SessionsService } from "./sessions.service";

/** Stands before every route, so that one which says nothing about access is closed. */
@Injectable()
export class DriverGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly accessTokens: AccessTokens,
    private readonly sessions: SessionsService,
    private readonly rateLimit: DriverRateLimit,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = this.reflector.getAllAndOverride<Access | undefined>(ACCESS, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (access === "public" || access === "own_guard") return true;

    const request = context.getArgByIndex<FastifyRequest>(0);
    const driver = this.accessTokens.read(bearerToken(request) ?? "");
    if (!driver) throw unauthorized();
    await this.rateLimit.take(driver.driverId);
    if (access !== "own_session_check" && !(await this.sessions.isLive(driver.sessionId))) {
      throw unauthorized();
    }
    request.driver = driver;
    return true;
  }
}
