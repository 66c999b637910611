import { existsSync } from "node:fs";
import { pino, stdTimeFunctions } from "pino";
import { Failure } from "../cli/company/failure";
import { createServer } from "../create-server";
import { WEB_APP_FOLDER } from "../package-paths";
import { WebAppModule } from "../web-app/web-app.module";
import { listenUntilStopped } from "./lifetime";
import type { ServerSettings } from "./settings";
import { SmsGateway } from "./sms-gateway";
import { openStoredDatabase, storageOf } from "./storage";

export async function runServer(settings: ServerSettings): Promise<void> {
  const { HOST: host, PUBLIC_URL: publicUrl, TRUSTED_PROXIES: trustedProxies } = settings;
  if (settings.SERVE_WEB_APP && !existsSync(WEB_APP_FOLDER)) {
    throw new Failure(
      "usage",
      `SERVE_WEB_APP is on, but there is no browser build in ${WEB_APP_FOLDER}.`,
    );
  }
  const logger = pino({
    level: settings.LOG_LEVEL,
    timestamp: stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
  });
  if (publicUrl.startsWith("https:") && trustedProxies.length === 0) {
    logger.warn("TRUSTED_PROXIES is not set, so all callers share the proxy's rate limits");
  }

  const storage = storageOf(settings);
  const { mediaFolder, location } = storage;
  const { database, close } = await openStoredDatabase(storage, logger);
  try {
    const server = await createServer({
      database,
      mediaFolder,
      logger,
      publicUrl,
      trustedProxies,
      secret: settings.SERVER_SECRET,
      operatorKey: settings.OPERATOR_KEY,
      sms: new SmsGateway(settings),
      modules: settings.SERVE_WEB_APP ? [WebAppModule.with()] : [],
    });
    const stored = { database: "url" in location ? "PostgreSQL" : location.folder, mediaFolder };
    await listenUntilStopped(server, { port: settings.PORT, host }, (port) =>
      logger.info({ host, port, publicUrl, ...stored }, "Listening"),
    );
  } finally {
    await close();
  }
  logger.info("Stopped");
}
