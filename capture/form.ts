import { attachFile } from '@/capture/attachments';
import { resolveEntries } from '@/capture/entries';
import type { DecimalMark } from '@/capture/numbers';
import { holdUnstored, readUnstored, unstoredAfter, type UnstoredFiles } from '@/capture/unstored';
import type { PickedFile } from '@/device/media';
import { appendRecords } from '@/store/append';
import { holdDraft, sealDraft, writeDraft } from '@/store/drafts';
import type { Store } from '@/store/store';
import type { Table } from '@/store/table';
import type { Column } from '@/types/column';
import type { Draft, DraftSlot } from '@/types/draft';
import type { SealedRecord, Source } from '@/types/record';
import type { Entries, Entry, MediaOrigin } from '@/types/value';
import { type FieldErrors, hasErrors, messageOf } from '@/utils/errors';
import { Observable } from '@/utils/observable';

/** The entry that holds an amendment's reason. */
export const REASON = '$reason';

const DRAFT_DELAY_MS = 250;
const DOUBLE_TAP_MS = 1000;

export interface FormPlan {
  table: Table;
  slot: DraftSlot;
  source: Source;
  mark: DecimalMark;
  /** The columns that this form fills. */
  columns: Column[];
  /** What a new form starts with. */
  blank(): Entries;
  amends?: number;
}

export interface FormState {
  draft: Draft;
  errors: FieldErrors;
  /** The column whose file is being copied in. */
  attaching: string | null;
  unstored: UnstoredFiles;
  /** Why the draft is not on the disk. It is still held in memory. */
  draftProblem: string | null;
  wasRestored: boolean;
}

/** A record being filled in, by the form or by a workflow. Every change goes into its draft. */
export class Form extends Observable<FormState> {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private written: Draft | null;
  private isSaving = false;
  private savedAt = -Infinity;

  constructor(
    private readonly store: Store,
    readonly plan: FormPlan,
    restored: Draft | null,
  ) {
    const draft = restored?.touched ? restored : startFrom(plan, restored?.entries);
    const unstored = readUnstored(store, plan.table.id, plan.slot);
    const errors = Object.fromEntries(Object.entries(unstored).map(([id, file]) => [id, file?.problem]));
    super({ draft, errors, attaching: null, unstored, draftProblem: null, wasRestored: draft.touched });
    // A restored draft may so far have been held in memory alone.
    this.written = draft.touched ? null : draft;
  }

  set(columnId: string, entry: Entry | undefined): void {
    const { draft } = this.state;
    const entries = { ...draft.entries, [columnId]: entry };
    this.markUnstored(columnId, undefined);
    this.hold({ ...draft, entries, touched: Object.values(entries).some(Boolean) });
    if (entry && 'value' in entry) void this.flush();
    else this.timer ??= setTimeout(() => void this.flush(), DRAFT_DELAY_MS);
  }

  /** Gives whether a file was attached. A failure becomes the field's error. */
  async attach(columnId: string, via: MediaOrigin['via'], pick: () => Promise<PickedFile | null>): Promise<boolean> {
    this.hold({ ...this.state.draft, awaiting: via === 'camera' || via === 'gallery' ? { columnId, via } : undefined });
    await this.flush();
    try {
      const picked = await pick();
      if (!picked) return false;
      this.update({ attaching: columnId });
      return await this.store.formQueue(() => this.keep(columnId, via, picked));
    } catch (error) {
      this.update({ errors: { ...this.state.errors, [columnId]: messageOf(error) } });
      return false;
    } finally {
      this.update({ attaching: null });
      this.hold({ ...this.state.draft, awaiting: undefined });
      void this.flush();
    }
  }

  /** Writes the draft now. Never rejects: a failure shows as `draftProblem`. */
  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.store.formQueue(async () => {
      const { draft } = this.state;
      if (draft === this.written) return;
      try {
        await writeDraft(this.store, this.plan.table.id, this.plan.slot, this.worthKeeping(draft));
        this.written = draft;
        if (this.state.draftProblem) this.update({ draftProblem: null });
      } catch (error) {
        this.update({ draftProblem: messageOf(error) });
      }
    });
  }

  discard(): Promise<void> {
    holdUnstored(this.store, this.plan.table.id, this.plan.slot, {});
    this.update({ errors: {}, unstored: {}, wasRestored: false });
    this.hold(startFrom(this.plan));
    return this.flush();
  }

  /** Shows the errors of these columns, and gives whether there are none. */
  validate(columns: Column[]): boolean {
    const { errors } = resolveEntries(columns, this.state.draft.entries, this.plan.mark);
    for (const { id } of columns) errors[id] = this.state.unstored[id]?.problem ?? errors[id];
    this.update({ errors });
    return !hasErrors(errors);
  }

  /** Null when a field is at fault, or for the second tap of a double tap. A failed save rejects and keeps the form. */
  async save(repeat: boolean): Promise<SealedRecord | null> {
    if (this.isSaving || (!this.state.draft.touched && performance.now() - this.savedAt < DOUBLE_TAP_MS)) return null;
    this.isSaving = true;
    try {
      return await this.store.formQueue(() => this.commit(repeat));
    } finally {
      this.isSaving = false;
    }
  }

  private async keep(columnId: string, via: MediaOrigin['via'], picked: PickedFile): Promise<boolean> {
    try {
      this.set(columnId, await attachFile(this.store, this.plan.table.id, picked, via));
      return true;
    } catch (error) {
      this.markUnstored(columnId, unstoredAfter(error, via, picked));
      return false;
    }
  }

  private async commit(repeat: boolean): Promise<SealedRecord | null> {
    const { table, slot, source, mark, columns, amends } = this.plan;
    const { entries } = this.state.draft;
    if (!this.validate(columns)) return null;
    const next = startFrom(this.plan, repeat ? entries : {});
    const reason = entries[REASON] && 'typed' in entries[REASON] ? entries[REASON].typed : '';
    const [record] = await appendRecords(this.store, {
      tableId: table.id,
      source,
      rows: [resolveEntries(columns, entries, mark).cells],
      correction: amends === undefined ? undefined : { kind: 'amend', seq: amends, reason },
      alongside: await sealDraft(this.store, table.id, slot, this.worthKeeping(next)),
    });
    const changedMeanwhile = Object.entries(this.state.draft.entries).filter(([id, entry]) => entry !== entries[id]);
    this.savedAt = performance.now();
    this.written = next;
    this.update({ draftProblem: null, wasRestored: false });
    this.hold(next);
    for (const [id, entry] of changedMeanwhile) this.set(id, entry);
    return record ?? null;
  }

  private markUnstored(columnId: string, file: UnstoredFiles[string]): void {
    const unstored = { ...this.state.unstored, [columnId]: file };
    holdUnstored(this.store, this.plan.table.id, this.plan.slot, unstored);
    this.update({ unstored, errors: { ...this.state.errors, [columnId]: file?.problem } });
  }

  private hold(draft: Draft): void {
    holdDraft(this.store, this.plan.table.id, this.plan.slot, this.worthKeeping(draft));
    this.update({ draft });
  }

  private worthKeeping(draft: Draft): Draft | null {
    const hasSticky = this.plan.amends === undefined && Object.keys(stickyOf(this.plan, draft.entries)).length > 0;
    return draft.touched || draft.awaiting || hasSticky ? draft : null;
  }
}

function stickyOf(plan: FormPlan, entries: Entries): Entries {
  const kept = plan.columns.filter(({ id, sticky }) => sticky && entries[id]);
  return Object.fromEntries(kept.map(({ id }) => [id, entries[id]]));
}

function startFrom(plan: FormPlan, previous: Entries = {}): Draft {
  return { entries: { ...plan.blank(), ...stickyOf(plan, previous) }, touched: false };
}
