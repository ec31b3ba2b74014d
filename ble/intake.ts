import { readingCell } from '@/ble/cells';
import { freshFor, type Packet } from '@/ble/packet';
import { constantCells, targetOf } from '@/ble/rules';
import { addPoint, logError, type Tally } from '@/ble/tally';
import { appendRecords } from '@/store/append';
import { countInserts } from '@/store/ingestions';
import type { Store } from '@/store/store';
import type { Column } from '@/types/column';
import type { Mapping, Reading } from '@/types/mapping';
import type { Cells } from '@/types/value';
import { collectRefusal, type FieldErrors } from '@/utils/errors';
import { valueProblem, valueText } from '@/utils/values';

const QUEUE_LENGTH = 1000;
// Signing holds the screen, so one commit takes no more than this.
const RECORDS_PER_COMMIT = 20;

interface Accepted {
  packet: Packet;
  cells: Cells;
  afterGap: boolean;
}

/** Turns one mapping's packets into sealed records. */
export class Intake {
  private readonly constants: Cells;
  private readonly targets: { reading: Reading; column: Column }[];
  private readonly queue: Accepted[] = [];
  private saving: Promise<void> | undefined;
  private acceptedTick = -Infinity;
  private wasInterrupted = true;

  /** Throws a Refusal when the mapping can't fill these columns. */
  constructor(
    private readonly store: Store,
    readonly mapping: Mapping,
    columns: Column[],
    private readonly tally: Tally,
    private readonly onSaveFailed: (error: unknown) => void,
  ) {
    this.constants = constantCells(mapping, columns);
    this.targets = mapping.readings.map((reading) => ({ reading, column: targetOf(reading, columns) }));
  }

  receive(packet: Packet): void {
    const { mapping, tally } = this;
    const sinceAccepted = packet.tick - this.acceptedTick;
    tally.heard = packet;
    if (sinceAccepted < mapping.minIntervalMs) {
      tally.thinned += 1;
      return;
    }
    const cells = this.decode(packet);
    if (!cells) return;
    if (this.queue.length >= QUEUE_LENGTH) {
      tally.dropped += 1;
      this.interrupt();
      logError(tally, packet.at, 'Readings came faster than they could be saved. Set a minimum interval.');
      return;
    }
    const afterGap = this.wasInterrupted || sinceAccepted > mapping.minIntervalMs + freshFor(mapping);
    this.queue.push({ packet, cells, afterGap });
    this.acceptedTick = packet.tick;
    this.wasInterrupted = false;
    this.saving ??= this.save();
  }

  /** Marks a hole in the readings. */
  interrupt(): void {
    this.wasInterrupted = true;
  }

  /** Resolves when every reading accepted so far is saved, or counted as dropped. */
  async settle(): Promise<void> {
    await this.saving;
  }

  private decode(packet: Packet): Cells | null {
    const cells: Cells = {};
    const errors: FieldErrors = {};
    for (const { reading, column } of this.targets) {
      cells[column.id] = collectRefusal(errors, column.id, () => readingCell(this.mapping, reading, column, packet));
      if (cells[column.id]) continue;
      this.tally.skipped += 1;
      logError(this.tally, packet.at, `${column.name} was skipped. ${errors[column.id]}`);
    }
    const missed = this.targets.filter(({ column }) => !cells[column.id]);
    if (missed.length < this.targets.length && !missed.some(({ column }) => column.required)) return cells;
    this.interrupt();
    return null;
  }

  private async save(): Promise<void> {
    const { store, mapping, queue, tally } = this;
    try {
      while (queue.length > 0) {
        const batch = queue.slice(0, RECORDS_PER_COMMIT);
        await appendRecords(store, {
          tableId: mapping.tableId,
          source: 'ble',
          rows: batch.map(({ cells }) => ({ ...this.constants, ...cells })),
          alongside: (sql) => countInserts(sql, mapping.id, batch.length),
        });
        queue.splice(0, batch.length);
        for (const accepted of batch) this.count(accepted);
      }
    } catch (error) {
      tally.dropped += queue.splice(0).length;
      this.onSaveFailed(error);
    }
    this.saving = undefined;
  }

  private count({ packet: { at, tick }, cells, afterGap }: Accepted): void {
    const values = this.targets.map(({ column }) => ({
      name: column.name,
      text: valueText(column.type, cells[column.id]?.value),
    }));
    const value = values[0]?.text ?? '';
    const followsHole = this.tally.last?.values[0]?.text === '';
    if (!valueProblem('decimal', value)) addPoint(this.tally, { tick, value, afterGap: afterGap || followsHole });
    this.tally.insertCount += 1;
    this.tally.last = { at, tick, values };
  }
}
