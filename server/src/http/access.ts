import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
  UseGuards,
  type CanActivate,
  type Type,
} from "@nestjs/common";
import { ApiSecurity } from "@nestjs/swagger";
import type { FastifyRequest } from "fastify";
import { unauthorized } from "./api-error";

export interface SignedInDriver {
  driverId: string;
  companyId: string;
  personId: string;
  sessionId: string;
}

declare module "fastify" {
  interface FastifyRequest {
    driver: SignedInDriver | null;
  }
}

type RouteDecorator = ClassDecorator & MethodDecorator;

/** A route that names none of these is for a signed-in driver alone. */
export type Access = "public" | "own_guard" | "own_session_check";
export const ACCESS = Symbol("access");

function access(kind: Access): RouteDecorator {
  return SetMetadata(ACCESS, kind);
}

export function Public(): RouteDecorator {
  return applyDecorators(access("public"), ApiSecurity({}));
}

/** Puts another guard in place of the driver's. */
export function GuardedBy(guard: Type<CanActivate>): RouteDecorator {
  return applyDecorators(access("own_guard"), UseGuards(guard));
}

/** The token is verified, but the route's own statement checks that its session has not ended, which saves a round trip. */
export function ChecksSessionItself(): RouteDecorator {
  return access("own_session_check");
}

export const CurrentDriver = createParamDecorator((_: unknown, context): SignedInDriver => {
  const { driver } = context.switchToHttp().getRequest<FastifyRequest>();
  if (!driver) throw unauthorized();
  return driver;
});

export function bearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}
