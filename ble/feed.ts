import { hexToBytes } from '@noble/hashes/utils.js';
import type { Packet } from '@/ble/packet';
import type { Pool } from '@/ble/pool';
import type { SharedLink } from '@/ble/sharedLink';
import { shortUuid } from '@/ble/standard';
import type { Characteristic, Link } from '@/device/bluetooth';
import type { Mapping } from '@/types/mapping';
import { messageOf, Refusal } from '@/utils/errors';

export type FeedSource = Pick<Mapping, 'deviceId' | 'serviceUuid' | 'characteristicUuid' | 'mode' | 'pollSec' | 'wake'>;

export type FeedStatus = { state: 'connecting' | 'running' } | { state: 'error'; reason: string; retryTick: number };

export interface FeedListener {
  onPacket?(packet: Packet): void;
  onStatus(status: FeedStatus): void;
}

const LONGEST_WAIT_S = 60;
// A refused subscription shows only after connecting, so a connection that sent nothing is a success once it has held this long.
const SETTLED_MS = 1000;

export function sourceKey({ deviceId, serviceUuid, characteristicUuid }: FeedSource): string {
  return `${deviceId}/${serviceUuid}/${characteristicUuid}`;
}

export function modesOf({ properties }: Characteristic): Mapping['mode'][] {
  const notifies = properties.includes('notify') || properties.includes('indicate');
  return [...(notifies ? ['notify' as const] : []), ...(properties.includes('read') ? ['poll' as const] : [])];
}

/** Delivers a characteristic's packets, reconnecting with backoff, until the returned function is called. */
export function openFeed(pool: Pool, source: FeedSource, listener: FeedListener): () => void {
  let failures = 0;
  let close: () => void;

  function attempt(): void {
    let isOver = false;
    let runningSince = Infinity;
    let stopPackets: (() => void) | undefined;
    const lease = pool.lease(source.deviceId, () => fail(new Refusal('The device disconnected.')));
    close = () => {
      isOver = true;
      stopPackets?.();
      lease.release();
    };

    // A disconnect reaches us by several routes. Only the first schedules a retry.
    function fail(error: unknown): void {
      if (isOver) return;
      close();
      failures = performance.now() - runningSince > SETTLED_MS ? 1 : failures + 1;
      const waitMs = Math.min(2 ** failures, LONGEST_WAIT_S) * 1000;
      const retry = setTimeout(attempt, waitMs);
      close = () => clearTimeout(retry);
      listener.onStatus({ state: 'error', reason: messageOf(error), retryTick: performance.now() + waitMs });
    }

    function onPacket(packet: Packet): void {
      if (isOver) return;
      failures = 0;
      pool.newest.set(sourceKey(source), packet);
      listener.onPacket?.(packet);
    }

    async function begin(): Promise<void> {
      const shared = await lease.link;
      if (isOver) return;
      const characteristic = find(shared.link, source, source.characteristicUuid);
      if (!modesOf(characteristic).includes(source.mode)) {
        throw new Refusal(`This characteristic ${source.mode === 'poll' ? 'can’t be read' : 'doesn’t notify'}.`);
      }
      const { wake, mode, pollSec } = source;
      // Some sensors answer the wake bytes at once, so listening comes first and reading after.
      if (mode === 'notify') stopPackets = shared.listen(characteristic, { onPacket, onError: fail });
      if (wake) await shared.link.write(find(shared.link, source, wake.characteristicUuid), hexToBytes(wake.hex));
      if (isOver) return;
      if (mode === 'poll') stopPackets = poll(shared, characteristic, pollSec, onPacket, fail);
      runningSince = performance.now();
      listener.onStatus({ state: 'running' });
    }

    listener.onStatus({ state: 'connecting' });
    begin().catch(fail);
  }

  attempt();
  return () => close();
}

function find({ characteristics }: Link, { serviceUuid }: FeedSource, uuid: string): Characteristic {
  const matches = characteristics.filter((candidate) => candidate.characteristicUuid === uuid);
  const match = matches.find((candidate) => candidate.serviceUuid === serviceUuid) ?? matches[0];
  if (!match) throw new Refusal(`The device has no characteristic ${shortUuid(uuid)}.`);
  return match;
}

function poll(
  shared: SharedLink,
  characteristic: Characteristic,
  seconds: number,
  onPacket: (packet: Packet) => void,
  onError: (error: unknown) => void,
): () => void {
  const startedAt = performance.now();
  let previous: Packet | undefined;
  let isReading = false;

  async function read(): Promise<void> {
    if (isReading) return;
    isReading = true;
    const packet = await shared.poll(characteristic);
    isReading = false;
    if (packet && packet !== previous && packet.tick >= startedAt) onPacket(packet);
    previous = packet;
  }

  const tick = (): void => void read().catch(onError);
  const timer = setInterval(tick, seconds * 1000);
  tick();
  return () => clearInterval(timer);
}
