import { syncRequestSchema, type ErrorReply } from "@driver-shifts/domain/wire/sync";
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from "@nestjs/common";
import type { FastifyReply, FastifyRequest } from "fastify";
import { Log, loggable } from "../platform/log";
import { ApiError, notFound, unauthorized } from "./api-error";

const namesEntity = syncRequestSchema.pick({ entityId: true });

function fromFramework(error: HttpException, request: FastifyRequest): ApiError {
  const status = error.getStatus();
  if (status === 401 || status === 403)
    return unauthorized("This request needs other credentials.");
  if (status === 404) return notFound("The route");
  if (status !== 413) return new ApiError(status, "invalid_input", error.message);
  const limit = `${request.routeOptions.bodyLimit / 1024} KB`;
  return new ApiError(413, "request_too_large", `A request can be at most ${limit}.`);
}

/** Gives every failure one shape, and keeps the cause of an unexpected one for the log. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly logger: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const { status, code, message, details } = this.explain(error, reply.request);
    const entity = namesEntity.safeParse(reply.request.body).data;
    // An upload refused halfway would otherwise stall its sender and hold the connection.
    reply.request.raw.unpipe().resume();
    if (status === 401) reply.header("www-authenticate", "Bearer");
    if (details.retryAfterSeconds) reply.header("retry-after", details.retryAfterSeconds);
    const body: ErrorReply = { code, message, ...entity, ...details };
    reply.status(status).type("application/json").removeHeader("content-disposition").send(body);
  }

  private explain(error: unknown, request: FastifyRequest): ApiError {
    if (error instanceof ApiError) return error;
    if (error instanceof HttpException && error.getStatus() < 500) {
      return fromFramework(error, request);
    }
    this.logger.error({ route: request.routeOptions.url, ...loggable(error) }, "Request failed");
    return new ApiError(500, "server_error", "The server failed. Try again later.");
  }
}
