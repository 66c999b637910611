import { Controller, Get, Param, Res, StreamableFile } from "@nestjs/common";
import { ApiExcludeController } from "@nestjs/swagger";
import type { FastifyReply } from "fastify";
import { createReadStream } from "node:fs";
import { basename, join } from "node:path";
import { fontPaths } from "../documents/fonts";
import { Public } from "../http/access";
import { notFound } from "../http/api-error";
import { PATHS, sendPage, WEBSITE_FOLDER } from "./page";
import { CurrentVisitor, Visitor } from "./visitor";

const FILES = [
  { path: join(WEBSITE_FOLDER, "style.css"), type: "text/css", keepSeconds: 600 },
  ...fontPaths().map((path) => ({ path, type: "font/ttf", keepSeconds: 30 * 86_400 })),
];

/** The parts of the website that are the same for everybody. */
@Public()
@ApiExcludeController()
@Controller()
export class StaticController {
  @Get(PATHS.privacy)
  privacy(@CurrentVisitor() visitor: Visitor, @Res() reply: FastifyReply): void {
    sendPage(reply, visitor, { path: PATHS.privacy, ...visitor.words.privacy });
  }

  @Get("website/:name")
  file(
    @Param("name") name: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): StreamableFile {
    const file = FILES.find(({ path }) => basename(path) === name);
    if (!file) throw notFound("The file");
    reply.header("cache-control", `max-age=${file.keepSeconds}`);
    return new StreamableFile(createReadStream(file.path), { type: file.type });
  }
}
