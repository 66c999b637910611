import { MINUTE_MS } from "@driver-shifts/domain/calendar";
import { Injectable } from "@nestjs/common";
import { BatchedThrottle } from "../platform/batched-throttle";
import { Throttle, type ThrottleRule } from "../platform/throttle";

/** Well above a month's backlog sent at once. */
export const DRIVER_REQUESTS: ThrottleRule = {
  name: "requests from one driver",
  limit: 6_000,
  windowMs: MINUTE_MS,
};

@Injectable()
export class DriverRateLimit extends BatchedThrottle {
  constructor(throttle: Throttle) {
    super(throttle, DRIVER_REQUESTS);
  }
}
