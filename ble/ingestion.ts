import pLimit from 'p-limit';
import { openFeed } from '@/ble/feed';
import { Intake } from '@/ble/intake';
import { thisMoment } from '@/ble/packet';
import { Pool } from '@/ble/pool';
import { logError, newTally, type Tally } from '@/ble/tally';
import { askForAccess, explainAccess } from '@/capture/access';
import type { AccessState } from '@/device/access';
import type { Device } from '@/device/device';
import { mappings } from '@/store/definitions';
import { recallIngestions, rememberIngestion } from '@/store/ingestions';
import type { Store } from '@/store/store';
import { assertOpen, readTable } from '@/store/table';
import type { Mapping } from '@/types/mapping';
import { messageOf, Refusal } from '@/utils/errors';
import { nowIso } from '@/utils/time';

type Radio = Pick<Device, 'bluetooth' | 'background' | 'system'>;

interface Active {
  intake: Intake;
  /** Absent while the app is hidden on a phone that can't read in the background. */
  closeFeed?: () => void;
}

/** Only a scan needs location to be on. */
export function canConnect(state: AccessState | undefined): boolean {
  return state === 'granted' || state === 'locationOff';
}

/** Runs the mappings, whatever screen is in front. */
export class Ingestion {
  readonly pool: Pool;
  private readonly active = new Map<string, Active>();
  // A Stop that follows a Start must find it finished, or it would stop nothing.
  private readonly commands = pLimit(1);
  private mayRead = true;

  static async open(store: Store, radio: Radio): Promise<Ingestion> {
    const remembered = [...(await recallIngestions(store))];
    return new Ingestion(store, radio, new Map(remembered.map(([id, memory]) => [id, newTally(memory)])));
  }

  private constructor(
    private readonly store: Store,
    private readonly radio: Radio,
    private readonly tallies: Map<string, Tally>,
  ) {
    this.pool = new Pool(radio.bluetooth);
    radio.system.onVisibilityChange((isVisible) => this.follow(isVisible));
    store.retired.subscribe((tableId) => {
      for (const [id, { intake }] of this.active) if (intake.mapping.tableId === tableId) void this.stop(id);
    });
  }

  /** Changes in place, many times a second, so screens read it on a timer. */
  tally(mappingId: string): Tally {
    const tally = this.tallies.get(mappingId) ?? newTally();
    this.tallies.set(mappingId, tally);
    return tally;
  }

  /** Rejects, with nothing started, when the table, the mapping or the phone can't take readings. */
  start(mappingId: string): Promise<void> {
    return this.commands(async () => {
      if (this.active.has(mappingId)) return;
      const mapping = await mappings.read(this.store, mappingId);
      const table = await readTable(this.store, mapping.tableId);
      assertOpen(table);
      const tally = this.tally(mappingId);
      const intake = new Intake(this.store, mapping, table.columns, tally, (error) => void this.stop(mappingId, error));
      const access = await askForAccess(this.radio.bluetooth.access, true);
      if (!canConnect(access)) throw new Refusal(explainAccess('bluetooth', access) ?? 'Allow Bluetooth first.');
      try {
        if (this.active.size === 0) await this.radio.background.hold();
        await rememberIngestion(this.store, mappingId, 'running', null);
      } catch (error) {
        await this.letGo();
        throw error;
      }
      const active = { intake };
      this.active.set(mappingId, active);
      Object.assign(tally, { isActive: true, state: 'paused', lastError: null });
      if (this.mayRead) this.connect(active);
    });
  }

  /** Readings that were already accepted are still saved. Never rejects. */
  stop(mappingId: string, cause?: unknown): Promise<void> {
    return this.commands(async () => {
      const active = this.active.get(mappingId);
      const tally = this.tally(mappingId);
      this.active.delete(mappingId);
      active?.closeFeed?.();
      Object.assign(tally, { isActive: false, state: cause ? 'error' : 'idle', retryTick: null });
      if (cause) logError(tally, nowIso(), messageOf(cause));
      await active?.intake.settle();
      await this.store.anchors.flush();
      // If a full disk refuses this, the next launch shows the mapping as paused, which does no harm.
      await rememberIngestion(this.store, mappingId, tally.state, tally.lastError).catch(() => undefined);
      await this.letGo();
    });
  }

  /** Saves a mapping. One that is running goes on under its new settings. */
  async save(mapping: Mapping): Promise<void> {
    await mappings.save(this.store, mapping);
    const wasActive = this.active.has(mapping.id);
    if (wasActive) await this.stop(mapping.id);
    Object.assign(this.tally(mapping.id), { recent: [], last: null });
    if (wasActive) await this.start(mapping.id).catch((error: unknown) => this.stop(mapping.id, error));
  }

  async remove(mappingId: string): Promise<void> {
    await this.stop(mappingId);
    await mappings.remove(this.store, mappingId);
    this.tallies.delete(mappingId);
  }

  private async letGo(): Promise<void> {
    // A service that the system has ended already is not a failure to stop.
    if (this.active.size === 0) await this.radio.background.release().catch(() => undefined);
  }

  private connect(active: Active): void {
    const { intake } = active;
    const tally = this.tally(intake.mapping.id);
    active.closeFeed ??= openFeed(this.pool, intake.mapping, {
      onPacket: (packet) => intake.receive(packet),
      onStatus(status) {
        tally.state = status.state;
        tally.retryTick = status.state === 'error' ? status.retryTick : null;
        if (status.state === 'running') tally.heard = thisMoment();
        else intake.interrupt();
        if (status.state === 'error') logError(tally, nowIso(), status.reason);
      },
    });
  }

  private follow(isVisible: boolean): void {
    this.mayRead = isVisible || this.radio.background.continuesWhenHidden;
    for (const [id, active] of this.active) {
      if (this.mayRead) {
        this.connect(active);
      } else {
        active.closeFeed?.();
        active.closeFeed = undefined;
        Object.assign(this.tally(id), { state: 'paused', retryTick: null });
        void active.intake.settle().then(() => this.store.anchors.flush());
      }
    }
  }
}
