import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useEffect, useRef, useState } from "react";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";
import type { z } from "zod";
import { newId } from "@/services/device/ids";
import { buzzSaved } from "@/services/device/system";
import type { Change } from "@/services/outbox/entry";
import { useWorkspace } from "./use-workspace";

interface DraftFormOptions<Typed, Understood> {
  name: string;
  /** What the form is filled in against. A draft made against anything else is not brought back. */
  basis: string;
  schema: z.ZodType<Understood, Typed>;
  initial: NoInfer<Typed>;
  /** Gives what to save, or null if the driver backed out. */
  toChange: (values: Understood, recordId: string) => Change | null | Promise<Change | null>;
  onSaved?: (recordId: string) => void;
}

export interface DraftForm<Typed extends FieldValues, Understood> {
  fields: UseFormReturn<Typed, unknown, Understood>;
  submit: () => void;
  isSaving: boolean;
  /** The record is on the phone's disk, and the form is about to close. */
  isSaved: boolean;
  saveFailed: boolean;
  /** A submit was stopped by a field, which may have scrolled out of view. */
  needsAttention: boolean;
  wasRestored: boolean;
}

/** Editing has its own draft, so that it never displaces a new record half typed. */
export function draftOf(
  form: string,
  edited: { id: string; version: number } | undefined,
): { name: string; basis: string } {
  return edited
    ? { name: `${form}-edit`, basis: `${edited.id} at ${edited.version}` }
    : { name: form, basis: "new" };
}

/** A form that keeps its draft at every change, and saves through the outbox once, however often it is submitted. */
export function useDraftForm<Typed extends FieldValues, Understood>(
  options: DraftFormOptions<Typed, Understood>,
): DraftForm<Typed, Understood> {
  const { name, basis, schema, initial, toChange, onSaved } = options;
  const workspace = useWorkspace();
  const [restored] = useState(() => workspace.unspentDraft(name, basis));
  const [recordId] = useState(() => restored?.recordId ?? newId());
  const [phase, setPhase] = useState<"editing" | "saving" | "saved" | "failed">("editing");
  // State would let a second tap through before the next render.
  const isTaken = useRef(false);

  // Leaving during a slow location fix cancels the save, or the reopened form could save it twice.
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  const fields = useForm<Typed, unknown, Understood>({
    resolver: standardSchemaResolver(schema),
    defaultValues: { ...initial, ...restored?.values } as DefaultValues<Typed>,
    mode: "onTouched",
  });

  const { subscribe } = fields;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (!isTaken.current) void workspace.drafts.save(name, { recordId, basis, values });
        },
      }),
    [subscribe, workspace, name, recordId, basis],
  );

  const save = async (values: Understood): Promise<void> => {
    if (isTaken.current) return;
    isTaken.current = true;
    setPhase("saving");
    Keyboard.dismiss();
    try {
      const change = await toChange(values, recordId);
      if (change && isOpen.current) {
        await workspace.save(change);
        setPhase("saved");
        void workspace.drafts.clear(name);
        buzzSaved();
        return onSaved?.(change.entityId);
      }
      setPhase("editing");
    } catch {
      setPhase("failed");
    }
    isTaken.current = false;
  };

  return {
    fields,
    // Not awaited, or every field would be redrawn at the very moment of saving.
    submit: () => void fields.handleSubmit((values) => void save(values))(),
    isSaving: phase === "saving",
    isSaved: phase === "saved",
    needsAttention: fields.formState.isSubmitted && Object.keys(fields.formState.errors).length > 0,
    saveFailed: phase === "failed",
    wasRestored: restored !== undefined,
  };
}
