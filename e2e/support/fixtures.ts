import { test as base, expect } from "@playwright/test";
import { StandIn, type Invitation } from "../../test/support/stand-in";
import { Phone } from "./phone";

interface Fixtures {
  phone: Phone;
  /** Resets the server with these options, and activates its first driver on the phone. */
  hire: (options?: object) => Promise<Invitation>;
}

export const test = base.extend<Fixtures, { server: StandIn }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await StandIn.start();
      await provide(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  // Every test also holds the app to two promises: no uncaught error, and no request to any other host.
  phone: async ({ page, server }, provide) => {
    const broken: string[] = [];
    page.on("pageerror", (error) => broken.push(error.stack ?? error.message));
    page.on("request", (request) => {
      const url = request.url();
      if (url.startsWith("http") && !url.startsWith(server.url)) broken.push(`A request to ${url}`);
    });
    await provide(new Phone(page, server));
    expect(broken).toEqual([]);
  },

  hire: async ({ phone, server }, provide) => {
    await provide(async (options) => {
      const [invitation] = (await server.reset(options)).invitations;
      await phone.activate(invitation);
      return invitation;
    });
  },
});

export { expect };
