import { MINUTE_MS } from "@driver-shifts/domain/calendar";
import { Injectable } from "@nestjs/common";
import { createSigner, createVerifier } from "fast-jwt";
import { LRUCache } from "lru-cache";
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
  /** A phone sends one token for 15 minutes, so its signature is checked once. */
  private readonly verified: LRUCache<string, Claims>;

  constructor(
    secrets: Secrets,
    private readonly clock: Clock,
  ) {
    const key = secrets.hash("access token");
    this.sign = createSigner({ key, algorithm: "HS256", noTimestamp: true });
    // The library would judge expiry by the system's clock; `read` uses the server's.
    const verify = createVerifier({ key, algorithms: ["HS256"], ignoreExpiration: true });
    this.verified = new LRUCache({ max: 10_000, memoMethod: (token) => verify(token) });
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
      const claims = this.verified.memo(token);
      return claims.exp * 1000 > this.clock.now().getTime() ? claims : null;
    } catch {
      return null;
    }
  }
}
