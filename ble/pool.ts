import type { Packet } from '@/ble/packet';
import { SharedLink } from '@/ble/sharedLink';
import type { Bluetooth } from '@/device/bluetooth';

interface Connection {
  link: Promise<SharedLink>;
  attempt: AbortController;
  users: Set<{ onLost(): void }>;
}

export interface Lease {
  link: Promise<SharedLink>;
  release(): void;
}

/** One connection for each device, open for as long as anyone holds a lease on it. */
export class Pool {
  /** The newest packet of each characteristic, by `sourceKey`. */
  readonly newest = new Map<string, Packet>();
  private readonly connections = new Map<string, Connection>();
  private readonly closings = new Map<string, Promise<unknown>>();

  constructor(private readonly bluetooth: Bluetooth) {}

  lease(deviceId: string, onLost: () => void): Lease {
    const connection = this.connections.get(deviceId) ?? this.connect(deviceId);
    const user = { onLost };
    connection.users.add(user);
    return {
      link: connection.link,
      release: () => {
        if (connection.users.delete(user) && connection.users.size === 0) this.close(deviceId, connection);
      },
    };
  }

  private connect(deviceId: string): Connection {
    const attempt = new AbortController();
    const onLost = (): void => {
      this.close(deviceId, connection);
      for (const user of [...connection.users]) user.onLost();
    };
    // Closing the last connection would otherwise cut this one.
    const link = Promise.resolve(this.closings.get(deviceId))
      .then(() => this.bluetooth.connect(deviceId, attempt.signal, onLost))
      .then((opened) => new SharedLink(opened));
    const connection: Connection = { link, attempt, users: new Set() };
    link.catch(() => this.close(deviceId, connection));
    this.connections.set(deviceId, connection);
    return connection;
  }

  private close(deviceId: string, connection: Connection): void {
    if (this.connections.get(deviceId) !== connection) return;
    this.connections.delete(deviceId);
    connection.attempt.abort();
    this.closings.set(deviceId, Promise.allSettled([connection.link.then((shared) => shared.link.close())]));
  }
}
