import type { NestFastifyApplication } from "@nestjs/platform-fastify";

/** The strictest headers that suit data and plain pages. A route that needs others sets its own. */
export function setSecurityHeaders(app: NestFastifyApplication, publicUrl = ""): void {
  // Over plain http, as in a trial on a local network, browsers only complain of these.
  const isHttps = publicUrl.startsWith("https:");
  app.useSecurityHeaders({
    strictTransportSecurity: isHttps,
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'", "data:"],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  app
    .getHttpAdapter()
    .getInstance()
    .addHook("onRequest", (_request, reply, done) => {
      reply.header("cache-control", "no-store");
      done();
    });
}
