import { afterAll, beforeAll, beforeEach } from "@jest/globals";
import { StandIn } from "../../support/stand-in";
import { changeNetwork } from "../fakes/network";

/** The real server, for each test file that imports this. */
export let server: StandIn;

beforeAll(async () => {
  server = await StandIn.start();
});
beforeEach(() => changeNetwork({ serverUrl: server.url }));
afterAll(() => server.stop());
