import { createParamDecorator } from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { validated } from "./validation";

const MAX_KEY_LENGTH = 200;
const keySchema = z
  .string()
  .max(MAX_KEY_LENGTH, `Idempotency-Key can have at most ${MAX_KEY_LENGTH} characters.`)
  .default("");

/** Empty when the request has none. */
export const IdempotencyKey = createParamDecorator((_: unknown, context): string =>
  validated(keySchema, context.getArgByIndex<FastifyRequest>(0).headers["idempotency-key"]),
);
