import "reflect-metadata";
import { MINUTE_MS } from "@driver-shifts/domain/calendar";
import { MAX_DRIVER_JSON_BYTES } from "@driver-shifts/domain/limits";
import multipart from "@fastify/multipart";
import { NestFactory } from "@nestjs/core";
import { FastifyAdapter, type NestFastifyApplication } from "@nestjs/platform-fastify";
import type { FastifyInstance } from "fastify";
import type { Logger } from "pino";
import { applyBodyLimit } from "./http/body-limit";
import { serveOpenApi } from "./http/openapi";
import { setSecurityHeaders } from "./http/security-headers";
import { RootModule } from "./root.module";
import type { ServerOptions } from "./server-options";

/** Long enough for the largest photo on a poor signal. */
const RECEIVE_TIMEOUT_MS = 5 * MINUTE_MS;

/** The route's pattern is logged, never its address, which may hold a code or a phone number. */
function logRequests(fastify: FastifyInstance, logger: Logger): void {
  fastify.addHook("onResponse", ({ method, routeOptions, driver }, reply, done) => {
    const status = reply.statusCode;
    const ms = Math.round(reply.elapsedTime);
    logger.info(
      { method, route: routeOptions.url, status, ms, driverId: driver?.driverId },
      "Request",
    );
    done();
  });
}

/** Many clients name JSON on every request, also on one with no body. */
function acceptEmptyJson(adapter: FastifyAdapter): void {
  const parse = adapter.getInstance().getDefaultJsonParser("error", "error");
  adapter.useBodyParser("application/json", false, {}, (request, body, done) =>
    body.length === 0 ? done(null, undefined) : parse(request, body.toString(), done),
  );
}

/** The whole server, not yet listening: call `listen`, and later `close`. */
export async function createServer(options: ServerOptions): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_DRIVER_JSON_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    trustProxy: options.trustedProxies?.length ? options.trustedProxies : false,
    skipMiddie: true,
  });
  const fastify: FastifyInstance = adapter.getInstance();
  fastify.decorateRequest("driver", null).addHook("onRoute", applyBodyLimit);
  logRequests(fastify, options.logger);
  acceptEmptyJson(adapter);

  const app = await NestFactory.create<NestFastifyApplication>(RootModule.with(options), adapter, {
    logger: false,
    abortOnError: false,
  });
  setSecurityHeaders(app, options.publicUrl);
  await app.register(multipart);
  serveOpenApi(app);
  return app.init();
}
