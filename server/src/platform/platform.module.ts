import { Module, type DynamicModule, type Provider } from "@nestjs/common";
import { HttpAdapterHost } from "@nestjs/core";
import { Database } from "../database/database";
import { SERVER_OPTIONS, type ServerOptions } from "../server-options";
import { Clock } from "./clock";
import { Housekeeping } from "./housekeeping";
import { Log } from "./log";
import { MediaFolder } from "./media-folder";
import { Secrets } from "./secrets";
import { Site } from "./site";
import { SmsSender } from "./sms-sender";
import { Throttle } from "./throttle";

function localUrl({ httpAdapter }: HttpAdapterHost): string {
  return `http://localhost:${httpAdapter.getHttpServer().address().port}`;
}

/** What every other module may inject without importing anything. */
@Module({})
export class PlatformModule {
  static with(options: ServerOptions): DynamicModule {
    const providers: Provider[] = [
      { provide: SERVER_OPTIONS, useValue: options },
      { provide: Database, useValue: options.database },
      { provide: Clock, useValue: options.clock ?? new Clock() },
      { provide: Log, useValue: options.logger },
      { provide: SmsSender, useValue: options.sms },
      { provide: Secrets, useValue: new Secrets(options.secret) },
      { provide: MediaFolder, useFactory: () => MediaFolder.open(options.mediaFolder) },
      {
        provide: Site,
        inject: [HttpAdapterHost],
        useFactory: (host: HttpAdapterHost) => new Site(() => options.publicUrl ?? localUrl(host)),
      },
      Throttle,
      Housekeeping,
    ];
    return { module: PlatformModule, global: true, providers, exports: providers };
  }
}
