import { Module, StandardSchemaValidationPipe, type DynamicModule } from "@nestjs/common";
import { APP_FILTER, APP_PIPE } from "@nestjs/core";
import { AccountsModule } from "./accounts/accounts.module";
import { AdminModule } from "./admin/admin.module";
import { DocumentsModule } from "./documents/documents.module";
import { DriverApiModule } from "./driver-api.module";
import { ErasureModule } from "./erasure/erasure.module";
import { HealthController } from "./health/health.controller";
import { ErrorFilter } from "./http/error.filter";
import { invalidInput } from "./http/validation";
import { PlatformModule } from "./platform/platform.module";
import type { ServerOptions } from "./server-options";
import { WebsiteModule } from "./website/website.module";

@Module({
  imports: [
    AccountsModule,
    AdminModule,
    DocumentsModule,
    DriverApiModule,
    ErasureModule,
    WebsiteModule,
  ],
  controllers: [HealthController],
  providers: [
    { provide: APP_FILTER, useClass: ErrorFilter },
    {
      provide: APP_PIPE,
      useValue: new StandardSchemaValidationPipe({ exceptionFactory: invalidInput }),
    },
  ],
})
export class RootModule {
  static with(options: ServerOptions): DynamicModule {
    return {
      module: RootModule,
      imports: [PlatformModule.with(options), ...(options.modules ?? [])],
    };
  }
}
