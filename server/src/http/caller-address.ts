import { createParamDecorator } from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import ipaddr from "ipaddr.js";

/** What a throttle counts against: an IPv4 address, or the IPv6 /64 that one subscriber holds whole. */
export const CallerAddress = createParamDecorator((_: unknown, context): string => {
  const { ip } = context.switchToHttp().getRequest<FastifyRequest>();
  if (!ipaddr.isValid(ip)) return "unknown";
  return ipaddr.process(ip).toByteArray().slice(0, 8).join(".");
});
