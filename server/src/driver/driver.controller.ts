import {
  consentSchema,
  driverSchema,
  preferencesSchema,
  type Consent,
  type Driver,
  type Preferences,
} from "@driver-shifts/domain/wire/driver";
import { Body, Controller, Delete, Get, Patch, Post, Put } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { DeletionService } from "../accounts/deletion.service";
import { Database } from "../database/database";
import { people } from "../database/schema/people";
import { CurrentDriver, type SignedInDriver } from "../http/access";
import { IdempotencyKey } from "../http/idempotency-key";
import { Answers } from "../http/openapi";
import { noteOperation } from "../sync/operations";
import { readDriver } from "./read-driver";

@Controller("driver")
export class DriverController {
  constructor(
    private readonly database: Database,
    private readonly deletion: DeletionService,
  ) {}

  @Get()
  @Answers(driverSchema, "The signed-in driver")
  read(@CurrentDriver() driver: SignedInDriver): Promise<Driver> {
    return readDriver(this.database, driver);
  }

  @Patch()
  @Answers(driverSchema, "Set the language or the theme")
  setPreferences(
    @Body({ schema: preferencesSchema }) preferences: Preferences,
    @CurrentDriver() driver: SignedInDriver,
    @IdempotencyKey() key: string,
  ): Promise<Driver> {
    return this.set(driver, "preferences", key, preferences);
  }

  @Put("consent")
  @Answers(driverSchema, "Turn job offers on or off")
  setConsent(
    @Body({ schema: consentSchema }) consent: Consent,
    @CurrentDriver() driver: SignedInDriver,
    @IdempotencyKey() key: string,
  ): Promise<Driver> {
    return this.set(driver, "consent", key, consent);
  }

  @Post("deletion")
  @Answers(driverSchema, "Ask for the account to be deleted")
  requestDeletion(
    @CurrentDriver() driver: SignedInDriver,
    @IdempotencyKey() key: string,
  ): Promise<Driver> {
    return this.once(driver, "deletion/request", key, (transaction) =>
      this.deletion.request(driver.personId, transaction),
    );
  }

  @Delete("deletion")
  @Answers(driverSchema, "Cancel the account's deletion")
  cancelDeletion(
    @CurrentDriver() driver: SignedInDriver,
    @IdempotencyKey() key: string,
  ): Promise<Driver> {
    return this.once(driver, "deletion/cancel", key, (transaction) =>
      this.deletion.cancel(driver.personId, transaction),
    );
  }

  private set(
    driver: SignedInDriver,
    subject: string,
    key: string,
    fields: Preferences | Consent,
  ): Promise<Driver> {
    if (Object.keys(fields).length === 0) return this.read(driver);
    return this.once(driver, subject, key, (transaction) =>
      transaction.update(people).set(fields).where(eq(people.id, driver.personId)),
    );
  }

  /** Skips a change whose key has come before, so that a late repeat cannot undo a newer choice. */
  private once(
    driver: SignedInDriver,
    subject: string,
    key: string,
    change: (transaction: Database) => Promise<unknown>,
  ): Promise<Driver> {
    return this.database.transaction(async (transaction) => {
      const operation = { driverId: driver.driverId, subject, key };
      if (!key || (await noteOperation(transaction, operation))) await change(transaction);
      return readDriver(transaction, driver);
    });
  }
}
