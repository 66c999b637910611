import { RouteConfig } from "@nestjs/platform-fastify";
import type { RouteOptions } from "fastify";

declare module "fastify" {
  interface FastifyContextConfig {
    bodyLimit?: number;
  }
}

/** Lets one route take a larger body than a driver's request. */
export function BodyLimit(bytes: number): MethodDecorator {
  return RouteConfig({ bodyLimit: bytes });
}

/** Nest passes a route's config to Fastify, but not its other options. */
export function applyBodyLimit(route: RouteOptions): void {
  route.bodyLimit ??= route.config?.bodyLimit;
}
