import { type Packet, thisMoment } from '@/ble/packet';
import type { Address, Link } from '@/device/bluetooth';

interface Listener {
  onPacket(packet: Packet): void;
  onError(error: unknown): void;
}

interface Monitor {
  listeners: Set<Listener>;
  newest?: Packet;
  stop(): void;
}

function keyOf({ serviceUuid, characteristicUuid }: Address): string {
  return `${serviceUuid}/${characteristicUuid}`;
}

/** A connection that several mappings use at once, with at most one monitor on each characteristic. */
export class SharedLink {
  private readonly monitors = new Map<string, Monitor>();

  constructor(readonly link: Link) {}

  listen(address: Address, listener: Listener): () => void {
    const monitor = this.monitors.get(keyOf(address)) ?? this.startMonitor(address);
    monitor.listeners.add(listener);
    return () => {
      if (!monitor.listeners.delete(listener) || monitor.listeners.size > 0) return;
      this.monitors.delete(keyOf(address));
      monitor.stop();
    };
  }

  /** iOS drops notifications during a read, so a monitored characteristic gives its newest one instead. */
  async poll(address: Address): Promise<Packet | undefined> {
    const monitor = this.monitors.get(keyOf(address));
    return monitor ? monitor.newest : { bytes: await this.link.read(address), ...thisMoment() };
  }

  private startMonitor(address: Address): Monitor {
    const listeners = new Set<Listener>();
    const onBytes = (bytes: Uint8Array): void => {
      const packet = (monitor.newest = { bytes, ...thisMoment() });
      for (const listener of [...listeners]) listener.onPacket(packet);
    };
    const onError = (error: unknown): void => {
      for (const listener of [...listeners]) listener.onError(error);
    };
    const monitor: Monitor = { listeners, stop: this.link.monitor(address, onBytes, onError) };
    this.monitors.set(keyOf(address), monitor);
    return monitor;
  }
}
