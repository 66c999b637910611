import type { NestFastifyApplication } from "@nestjs/platform-fastify";
import type { AddressInfo } from "node:net";
import { Log } from "../platform/log";

/** Less than the 30 seconds after which service managers commonly kill. */
const GRACE_MS = 25_000;
const IDLE_CHECK_MS = 100;

/** The listeners stay, because npm passes on a Ctrl+C that the terminal has already delivered. */
function stopSignal(): Promise<string> {
  return new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
}

async function closeGracefully(server: NestFastifyApplication): Promise<void> {
  const http = server.getHttpServer();
  // A connection that was busy at the close would otherwise be kept alive after its reply.
  const idle = setInterval(() => http.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => http.closeAllConnections(), GRACE_MS);
  try {
    await server.close();
  } finally {
    clearInterval(idle);
    clearTimeout(deadline);
  }
}

/** Serves until SIGINT or SIGTERM, and then lets the requests under way finish. */
export async function listenUntilStopped(
  server: NestFastifyApplication,
  { port, host }: { port: number; host: string },
  onListening: (port: number) => void,
): Promise<void> {
  const stopped = stopSignal();
  try {
    await server.listen(port, host).catch((error: NodeJS.ErrnoException) => {
      throw error.code === "EADDRINUSE"
        ? new Error(`Port ${port} is in use. Choose another.`)
        : error;
    });
    onListening((server.getHttpServer().address() as AddressInfo).port);
    const signal = await stopped;
    server.get(Log).info({ signal }, "Stopping");
  } finally {
    await closeGracefully(server);
  }
}
