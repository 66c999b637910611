import { Inject, Injectable, type CanActivate, type ExecutionContext } from "@nestjs/common";
import { bearerToken } from "../../http/access";
import { unauthorized } from "../../http/api-error";
import { isSameSecret } from "../../platform/secrets";
import { SERVER_OPTIONS, type ServerOptions } from "../../server-options";

@Injectable()
export class OperatorGuard implements CanActivate {
  constructor(@Inject(SERVER_OPTIONS) private readonly options: ServerOptions) {}

  canActivate(context: ExecutionContext): boolean {
    const { operatorKey } = this.options;
    const given = bearerToken(context.switchToHttp().getRequest());
    if (operatorKey && given && isSameSecret(given, operatorKey)) return true;
    throw unauthorized("This needs the operator's key.");
  }
}
