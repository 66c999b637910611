import fastifyStatic from "@fastify/static";
import { Inject, Module, type DynamicModule, type OnModuleInit } from "@nestjs/common";
import { HttpAdapterHost } from "@nestjs/core";
import type { FastifyInstance } from "fastify";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { WEB_APP_FOLDER } from "../package-paths";
import { asksForApp, sendAppPage } from "./app-page";

const OPTIONS = Symbol("web app options");
const CONTENT_HASH = /[0-9a-f]{32}/;

interface WebAppOptions {
  /** Markup to add to the page's head. */
  headHtml?: string;
  folder?: string;
}

/** Serves the browser build, if there is one, for the demo and the stand-in. */
@Module({})
export class WebAppModule implements OnModuleInit {
  static with(options: WebAppOptions = {}): DynamicModule {
    return { module: WebAppModule, providers: [{ provide: OPTIONS, useValue: options }] };
  }

  constructor(
    private readonly host: HttpAdapterHost,
    @Inject(OPTIONS) private readonly options: WebAppOptions,
  ) {}

  onModuleInit(): void {
    const { headHtml = "", folder = WEB_APP_FOLDER } = this.options;
    const page = join(folder, "index.html");
    const fastify = this.host.httpAdapter.getInstance<FastifyInstance>();

    fastify.addHook("onRequest", async (request, reply) => {
      if (!asksForApp(request) || !existsSync(page)) return;
      const html = await readFile(page, "utf8");
      return sendAppPage(
        reply,
        html.replace("</head>", () => `${headHtml}</head>`),
      );
    });
    fastify.register(fastifyStatic, {
      root: folder,
      index: false,
      cacheControl: false,
      setHeaders: (reply, path) => {
        const neverChanges = CONTENT_HASH.test(basename(path));
        reply.header("cache-control", neverChanges ? "max-age=31536000, immutable" : "no-cache");
      },
    });
  }
}
