import '@expo/metro-runtime';
import '@/dev/panel/panel.css';
import { registerRootComponent } from 'expo';
import { type ReactNode, useState } from 'react';
import { Root } from '@/components/Root';
import { device } from '@/dev/device';
import { AccessControls } from '@/dev/panel/AccessControls';
import { CaptureControls } from '@/dev/panel/CaptureControls';
import { DataControls } from '@/dev/panel/DataControls';
import { SensorControls } from '@/dev/panel/SensorControls';
import { sensors } from '@/dev/sensors';

function Panel(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <button className="panel-tab" aria-label="Dev panel" aria-expanded={isOpen} onClick={() => setOpen(!isOpen)} />
      <aside className={isOpen ? 'panel open' : 'panel'}>
        <DataControls />
        <AccessControls />
        <CaptureControls />
        {sensors.map((sensor) => (
          <SensorControls key={sensor.peripheral.id} sensor={sensor} />
        ))}
      </aside>
    </>
  );
}

function Desk(): ReactNode {
  return (
    <div className="desk">
      <main className="phone">
        <Root device={device} />
      </main>
      <Panel />
    </div>
  );
}

registerRootComponent(Desk);
