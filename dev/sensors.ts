import { FakePeripheral, thermometer } from '@/test/fakes/peripheral';
import { encodeUtf8 } from '@/utils/text';

/** A sensor whose readings drift. It is silent until the panel has it send. */
export class SimulatedSensor {
  private count = 0;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(
    readonly peripheral: FakePeripheral,
    private readonly packetFor: (drift: number) => Uint8Array,
  ) {
    peripheral.value = packetFor(0);
  }

  send(): void {
    this.peripheral.send(this.packetFor(Math.sin(this.count / 8) + Math.sin(this.count / 1.7) / 5));
    this.count += 1;
  }

  burst(): void {
    for (let packet = 0; packet < 10; packet += 1) setTimeout(() => this.send(), packet * 90);
  }

  keepSending(isOn: boolean): void {
    clearInterval(this.timer);
    if (isOn) this.timer = setInterval(() => this.send(), 1000);
  }
}

function packed(length: number, fill: (view: DataView) => void): Uint8Array {
  const bytes = new Uint8Array(length);
  fill(new DataView(bytes.buffer));
  return bytes;
}

const uart = (number: number): string => `6e40000${number}-b5a3-f393-e0a9-e50e24dcca9e`;

export const sensors = [
  new SimulatedSensor(thermometer('C0:00:00:00:00:01'), (drift) =>
    packed(2, (view) => view.setInt16(0, 2356 + 80 * drift, true)),
  ),
  new SimulatedSensor(
    new FakePeripheral('C0:00:00:00:00:02', 'Climate tag', [
      [uart(1), uart(3), 'notify'],
      [uart(1), uart(2), 'write'],
    ]),
    (drift) =>
      packed(7, (view) => {
        view.setUint8(0, 5);
        view.setInt16(1, 860 + 200 * drift);
        view.setUint16(3, 21396 + 900 * drift);
        view.setUint16(5, 50044 + 20 * drift);
      }),
  ),
  new SimulatedSensor(new FakePeripheral('C0:00:00:00:00:03', 'JSON probe', [['FFE0', 'FFE1', 'indicate']]), (drift) =>
    encodeUtf8(`{"temp":${(23.5 + drift).toFixed(1)},"hum":${Math.round(41 + 3 * drift)}}\n`),
  ),
  new SimulatedSensor(new FakePeripheral('C0:00:00:00:00:04', 'Battery gauge', [['180F', '2A19', 'read']]), (drift) =>
    Uint8Array.of(87 + 5 * drift),
  ),
];
