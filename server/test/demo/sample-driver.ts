import { seedSample } from "../../src/demo/seed-sample";
import { MediaFolder } from "../../src/platform/media-folder";
import type { TestServer } from "../support/test-server";

/** A signed-in driver with the demo's sample data. */
export async function addSampleDriver(server: TestServer) {
  const invited = await server.invite();
  await seedSample(server.database, server.app.get(MediaFolder), invited, server.clock.now());
  return server.activate(invited);
}
