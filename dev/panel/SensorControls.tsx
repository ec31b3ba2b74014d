import { hexToBytes } from '@noble/hashes/utils.js';
import { type ReactNode, useState } from 'react';
import { Check, Input, Section } from '@/dev/panel/controls';
import type { SimulatedSensor } from '@/dev/sensors';
import type { FakePeripheral } from '@/test/fakes/peripheral';

function moveAway(peripheral: FakePeripheral, isAway: boolean): void {
  peripheral.isInRange = !isAway;
  if (isAway) peripheral.dropped.emit();
}

export function SensorControls({ sensor }: { sensor: SimulatedSensor }): ReactNode {
  const { peripheral } = sensor;
  const [hex, setHex] = useState('');
  return (
    <Section title={peripheral.name ?? peripheral.id}>
      <button
        disabled={!/^([0-9a-f]{2})*$/i.test(hex)}
        onClick={() => (hex ? peripheral.send(hexToBytes(hex)) : sensor.send())}
      >
        Send
      </button>
      <button onClick={() => sensor.burst()}>Burst of 10</button>
      <button onClick={() => peripheral.dropped.emit()}>Disconnect</button>
      <Input label="Hex" value={hex} onChange={setHex} />
      <Check label="Send every second" onChange={(isOn) => sensor.keepSending(isOn)} />
      <Check label="Out of range" onChange={(isAway) => moveAway(peripheral, isAway)} />
    </Section>
  );
}
