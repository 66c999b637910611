import {
  applyDecorators,
  Controller,
  createParamDecorator,
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from "@nestjs/common";
import { ApiTags } from "@nestjs/swagger";
import { and, eq, isNull } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { Database } from "../../database/database";
import { adminKeys } from "../../database/schema/admin";
import { bearerToken, GuardedBy } from "../../http/access";
import { unauthorized } from "../../http/api-error";
import { sha256 } from "../../platform/secrets";

export interface Admin {
  companyId: string;
  /** Null when the operator acts for the company. */
  keyId: string | null;
}

const admins = new WeakMap<FastifyRequest, Admin>();

@Injectable()
class AdminGuard implements CanActivate {
  constructor(private readonly database: Database) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const secretHash = sha256(bearerToken(request) ?? "");
    const [admin] = await this.database
      .select({ companyId: adminKeys.companyId, keyId: adminKeys.id })
      .from(adminKeys)
      .where(and(eq(adminKeys.secretHash, secretHash), isNull(adminKeys.revokedAt)));
    if (!admin) throw unauthorized("This needs an administrator's key that has not been revoked.");
    admins.set(request, admin);
    return true;
  }
}

/** Routes under /admin that take an administrator's key. */
export function AdminController(topic: string): ClassDecorator {
  return applyDecorators(Controller("admin"), GuardedBy(AdminGuard), ApiTags(`Admin: ${topic}`));
}

export const CurrentAdmin = createParamDecorator((_: unknown, context) =>
  admins.get(context.switchToHttp().getRequest()),
);
