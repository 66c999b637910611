import { correctStart } from "@driver-shifts/domain/shift-steps";
import type { Driver } from "@driver-shifts/domain/wire/driver";
import {
  accountChange,
  editChange,
  recordChange,
  type AccountEntity,
} from "@/services/outbox/changes";
import type { Change, OutboxEntry } from "@/services/outbox/entry";
import { LIST_ENTITIES, type ListRecord } from "@/services/reads/resources";
import { newRecord, shiftEnd, shiftStart, type Addable } from "./changes";
import { jpegOf } from "./fake-disk";
import { Phone } from "./phone";

export type Editable = Exclude<Addable, "inspections">;

/** What a driver can do. Each action returns when its screen would say saved, and needs no network for that. */
export class Screens extends Phone {
  /** Whether requests and replies go on arriving while something is being saved. */
  savesAmidTraffic = false;

  async takePhoto(bytes: Uint8Array = jpegOf(this.chance.bytes())) {
    const photoId = this.chance.id();
    const keeping = this.workspace.files.keepPhoto(photoId, this.disk.putInCache(bytes));
    await this.until(keeping, { network: false });
    return photoId;
  }

  async startShift(startOdometerKm = this.floorKm, photoId?: string) {
    const typed = { startOdometerKm, startPhotoId: photoId ?? (await this.takePhoto()) };
    const basis = `${this.vehicle.id} after ${this.records("shifts")[0]?.id}`;
    const id = await this.draft("start", basis, typed);
    return this.save(shiftStart(this.workspace, { ...typed, id, startAt: this.now }), "start");
  }

  correctStart(km: number) {
    const { record, onServer } = this.shown("shifts", this.day.shift!.id)!;
    return this.save(recordChange("shift", "update", correctStart(record, km), onServer));
  }

  async endShift(endOdometerKm: number, photoId?: string, id = this.day.shift!.id) {
    const typed = { endOdometerKm, slipPhotoId: photoId ?? (await this.takePhoto()) };
    await this.draft("end", id, typed);
    const shown = this.shown("shifts", id)!;
    return this.save(shiftEnd(this.workspace, shown, { ...typed, endAt: this.now }), "end");
  }

  async add<Name extends Addable>(name: Name, typed: Partial<ListRecord<Name>> = {}) {
    const id = await this.draft(name, "new", typed);
    return this.save(newRecord(this.workspace, name, { createdAt: this.now, ...typed, id }), name);
  }

  edit<Name extends Editable>(name: Name, id: string, typed: Partial<ListRecord<Name>>) {
    return this.save(
      editChange(LIST_ENTITIES[name], this.shown(name, id) as never, typed as never),
    );
  }

  withdraw(name: Editable, id: string) {
    const { record } = this.shown(name, id)!;
    const last = name === "requests" ? { ...record, status: "cancelled" } : record;
    return this.save(recordChange(LIST_ENTITIES[name], "delete", last as never));
  }

  acceptOffer() {
    const [offer] = this.records("offers");
    return this.save(recordChange("jobOffer", "update", { ...offer!, status: "accepted" }));
  }

  choose(entity: AccountEntity, fields: Partial<Driver>) {
    return this.save(accountChange(entity, this.workspace.driver.id, fields));
  }

  retry(entry: OutboxEntry) {
    void this.workspace.engine.retry(entry);
  }

  async discard(entry: OutboxEntry) {
    const { outbox, engine } = this.workspace;
    await this.until(outbox.discard(entry), { network: false });
    void engine.run();
  }

  /** Fills a form in, and gives the id that its record will have. */
  async draft(form: string, basis: string, values: Record<string, unknown>) {
    const { workspace } = this;
    const recordId = workspace.unspentDraft(form, basis)?.recordId ?? this.chance.id();
    await this.until(workspace.drafts.save(form, { recordId, basis, values }), { network: false });
    return recordId;
  }

  async save(change: Change, form?: string) {
    const { workspace } = this;
    const saving = workspace.save(change).then(() => {
      if (form) void workspace.drafts.clear(form);
    });
    await this.until(saving, { network: this.savesAmidTraffic });
    // No two things are done in the same instant.
    this.clock.jump(1);
    return change.entityId;
  }
}
