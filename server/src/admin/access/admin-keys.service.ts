import { Injectable } from "@nestjs/common";
import { desc, eq } from "drizzle-orm";
import { randomBytes } from "node:crypto";
import { Database, onlyRow } from "../../database/database";
import { adminKeys } from "../../database/schema/admin";
import { notFound } from "../../http/api-error";
import { sha256 } from "../../platform/secrets";
import { Changes } from "../audit/changes";
import { conflict } from "../conflict";
import type { IssuedKey, Key } from "../wire/access";
import type { Admin } from "./admin.guard";

/** Lets a person, or a scanner of leaked secrets, tell what the key is for. */
const KEY_PREFIX = "dsk_";

function toKey({ id, name, createdAt, revokedAt }: typeof adminKeys.$inferSelect): Key {
  return {
    id,
    name,
    createdAt: createdAt.toISOString(),
    revokedAt: revokedAt?.toISOString() ?? null,
  };
}

@Injectable()
export class AdminKeysService {
  constructor(
    private readonly database: Database,
    private readonly changes: Changes,
  ) {}

  async list(companyId: string, database: Database = this.database): Promise<Key[]> {
    const rows = await database
      .select()
      .from(adminKeys)
      .where(eq(adminKeys.companyId, companyId))
      .orderBy(desc(adminKeys.createdAt));
    return rows.map(toKey);
  }

  /** Without `byKeyId`, the audit log puts it down to the operator. */
  issue(
    within: Database,
    companyId: string,
    name: string,
    byKeyId: string | null = null,
  ): Promise<IssuedKey> {
    const key = KEY_PREFIX + randomBytes(32).toString("hex");
    return this.changes.make(
      { companyId, keyId: byKeyId },
      async ({ database, now, audit }) => {
        const row = await database
          .insert(adminKeys)
          .values({ companyId, name, secretHash: sha256(key), createdAt: now })
          .returning()
          .then(onlyRow);
        audit("key.issue", row.id);
        return { ...toKey(row), companyId, key };
      },
      within,
    );
  }

  revoke(admin: Admin, id: string): Promise<Key> {
    return this.changes.make(admin, async ({ database, companyId, now, audit }) => {
      const keys = await this.list(companyId, database);
      const key = keys.find((each) => each.id === id);
      if (!key) throw notFound("The key");
      if (key.revokedAt) return key;
      if (keys.every((each) => each === key || each.revokedAt)) {
        throw conflict("last_key", "This is the company's last key. Issue another one first.");
      }
      await database.update(adminKeys).set({ revokedAt: now }).where(eq(adminKeys.id, id));
      audit("key.revoke", id);
      return { ...key, revokedAt: now.toISOString() };
    });
  }
}
