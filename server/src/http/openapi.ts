import { errorReplySchema } from "@driver-shifts/domain/wire/sync";
import { applyDecorators, HttpCode, type INestApplication } from "@nestjs/common";
import { ApiOperation, ApiResponse, DocumentBuilder, SwaggerModule } from "@nestjs/swagger";
import type { z } from "zod";

/** Describes a route that answers 200, whatever its method. */
export function Answers(schema: z.ZodType, summary: string): MethodDecorator {
  return applyDecorators(
    HttpCode(200),
    ApiOperation({ summary }),
    ApiResponse({ status: 200, description: "Success", standardSchema: schema }),
    ApiResponse({ status: "default", description: "Failure", standardSchema: errorReplySchema }),
  );
}

export function serveOpenApi(app: INestApplication): void {
  const outline = new DocumentBuilder()
    .setTitle("Driver Shift Reporting")
    .setVersion("1")
    .addBearerAuth()
    .addSecurityRequirements("bearer")
    .build();
  SwaggerModule.setup("openapi", app, () => SwaggerModule.createDocument(app, outline), {
    ui: false,
    raw: ["json"],
    jsonDocumentUrl: "openapi.json",
  });
}
