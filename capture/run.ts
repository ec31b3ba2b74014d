import type { Form } from '@/capture/form';
import { keptSteps, type RunStep } from '@/capture/workflow';
import type { SealedRecord } from '@/types/record';
import type { Cell } from '@/types/value';
import type { Workflow } from '@/types/workflow';
import { Observable } from '@/utils/observable';

export interface RunState {
  /** The steps to walk through for this record. */
  steps: RunStep[];
  /** The steps that are passed over, with their values kept from the record before. */
  kept: RunStep[];
  index: number;
  /** How far this record has come. A step starts by itself only when it is first reached. */
  furthest: number;
  savedCount: number;
  lastSaved: SealedRecord | null;
}

/** A sensor's newest reading, for the step in front. */
export interface Offer {
  cell?: Cell;
  isFresh: boolean;
}

const DOUBLE_TAP_MS = 300;

function thingRead({ value, origin }: Cell): unknown {
  return origin?.via === 'nfc' ? origin.uid : value;
}

/** A walk through a workflow's steps, on top of the form that holds their values. */
export class Run extends Observable<RunState> {
  private readOffer: (() => Offer) | undefined;
  private arrival = { tick: -Infinity, entries: {} };
  /** The labels and tags of this record and of the one before. */
  private reads: [Set<unknown>, Set<unknown>] = [new Set(), new Set()];

  constructor(
    readonly form: Form,
    readonly workflow: Workflow,
    private readonly allSteps: RunStep[],
  ) {
    const { draft, wasRestored } = form.state;
    // A restored run goes on at its first empty step.
    const resumeAt = allSteps.findIndex(({ columnId }) => !draft.entries[columnId]);
    const index = wasRestored ? (resumeAt < 0 ? allSteps.length - 1 : resumeAt) : 0;
    const furthest = wasRestored && resumeAt < 0 ? allSteps.length : index;
    super({ steps: allSteps, kept: [], index, furthest, savedCount: 0, lastSaved: null });
  }

  get step(): RunStep {
    return this.state.steps[this.state.index] as RunStep;
  }

  /** Whether the step in front already holds a value from hardware, as a sticky one may. */
  get hasCapture(): boolean {
    const entry = this.form.state.draft.entries[this.step.columnId];
    return entry !== undefined && 'value' in entry && entry.origin !== undefined;
  }

  /** Until the returned function is called, moving on fills an empty step with a fresh reading. */
  offer(read: () => Offer): () => void {
    this.readOffer = read;
    return () => {
      this.readOffer = undefined;
    };
  }

  noteCapture(cell: Cell): void {
    this.reads[0].add(thingRead(cell));
  }

  /** Whether this label or tag was just read, and so may only be lying in front of the phone still. */
  readonly isRepeat = (cell: Cell): boolean => this.reads.some((reads) => reads.has(thingRead(cell)));

  back(): void {
    this.update({ index: Math.max(0, this.state.index - 1) });
  }

  /** Goes to the next step, or saves after the last. Gives the record when one was saved. */
  async advance(): Promise<SealedRecord | null> {
    const { steps, index, furthest } = this.state;
    const { entries } = this.form.state.draft;
    const isLast = index === steps.length - 1;
    // The second half of a double tap must not seal a record, or begin the next one, unseen.
    const isSecondTap = entries === this.arrival.entries && performance.now() - this.arrival.tick < DOUBLE_TAP_MS;
    if (isSecondTap && (isLast || furthest === 0)) return null;
    const offer = entries[this.step.columnId] ? undefined : this.readOffer?.();
    if (offer?.cell && offer.isFresh) this.form.set(this.step.columnId, offer.cell);
    if (!this.form.validate([this.step.column])) return null;
    this.update({ index: Math.min(index + 1, steps.length - 1), furthest: Math.max(furthest, index + 1) });
    const record = isLast ? await this.save() : null;
    if (record || !isLast) this.arrival = { tick: performance.now(), entries: this.form.state.draft.entries };
    return record;
  }

  private async save(): Promise<SealedRecord | null> {
    const { savedCount } = this.state;
    const record = await this.form.save(this.workflow.repeat);
    const atFault = this.allSteps.findIndex(({ columnId }) => this.form.state.errors[columnId]);
    if (record) {
      this.reads = [new Set(), this.reads[0]];
      const kept = keptSteps(this.allSteps, this.form.state.draft.entries);
      this.update({
        savedCount: savedCount + 1,
        lastSaved: record,
        ...(this.workflow.repeat ? this.firstStep(kept) : {}),
      });
    } else if (atFault >= 0) {
      this.update({ steps: this.allSteps, kept: [], index: atFault, furthest: this.allSteps.length });
    }
    return record;
  }

  startOver(): Promise<void> {
    this.update(this.firstStep([]));
    return this.form.discard();
  }

  private firstStep(kept: RunStep[]): Partial<RunState> {
    return { steps: this.allSteps.filter((step) => !kept.includes(step)), kept, index: 0, furthest: 0 };
  }
}
