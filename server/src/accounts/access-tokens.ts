import { MINUTE_MS } from "@driver-shifts/domain/calendar";
import { Injectable } from "@nestjs/common";
import { createSigner, createVerifier } from "fast-jwt";
import type { SignedInDriver } from "../http/access";
import { Clock } from "../platform/clock";
import { Secrets } from "../platform/secrets";

const LIFETIME_MS = 15 * MINUTE_MS;

interface Claims extends SignedInDriver {
  exp: number;
}

@Injectable()
export class AccessTokens {
  private readonly sign: (claims: Claims) => string;
  private readonly verify: (token: string) => Claims;

  constructor(
    secrets: Secrets,
    private readonly clock: Clock,
  ) {
    const key = secrets.hash("access token");
    this.sign = createSigner({ key, algorithm: "HS256", noTimestamp: true });
    // The library would judge expiry by the system's clock; `read` uses the server's.
    this.verify = createVerifier({ key, algorithms: ["HS256"], ignoreExpiration: true });
  }

  issue(driver: SignedInDriver): string {
    return this.sign({
      ...driver,
      exp: Math.floor(this.clock.after(LIFETIME_MS).getTime() / 1000),
    });
  }

  /** Null for a token that is forged, garbled or out of date. */
  read(token: string): SignedInDriver | null {
    try {
      const claims = this.verify(token);
      return claims.exp * 1000 > this.clock.now().getTime() ? claims : null;
    } catch {
      return null;
    }
  }
}
