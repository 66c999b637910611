import { StreamableFile } from "@nestjs/common";
import type { Readable } from "node:stream";

interface Content {
  stream: Readable;
  bytes?: number;
}

/** A file that a browser saves and never opens. `name` is one that the server chose, without its ending. */
export function attachment(name: string, type: string, { stream, bytes }: Content): StreamableFile {
  const [, ending] = type.split(/[/;]/);
  const disposition = `attachment; filename="${name}.${ending}"`;
  return new StreamableFile(stream, { type, disposition, length: bytes });
}
