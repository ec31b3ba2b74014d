import { readingCell } from '@/ble/cells';
import { thisMoment } from '@/ble/packet';
import { attachFile } from '@/capture/attachments';
import { scannedCell } from '@/capture/barcode';
import { fixCell } from '@/capture/location';
import { usualStep } from '@/capture/workflow';
import { sensors } from '@/dev/sensors';
import { appendRecords, voidRecord } from '@/store/append';
import { createDatabase } from '@/store/databases';
import { mappings, workflows } from '@/store/definitions';
import { createTable } from '@/store/schemas';
import type { Store } from '@/store/store';
import { mappingFor } from '@/test/fakes/peripheral';
import type { Column, ColumnType } from '@/types/column';
import type { Reading } from '@/types/mapping';
import type { Cell, Cells } from '@/types/value';
import { formatCount } from '@/utils/text';

function column(name: string, type: ColumnType, flags: Partial<Column> = {}): Column {
  return { id: crypto.randomUUID(), name, type, required: false, sticky: false, ...flags };
}

async function gaugePhoto(store: Store, tableId: string): Promise<Cell> {
  const canvas = new OffscreenCanvas(480, 320);
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  Object.assign(pen, { fillStyle: '#35495a', strokeStyle: '#e8e8e8', lineWidth: 10 }).fillRect(0, 0, 480, 320);
  pen.stroke(new Path2D('M120 160a120 120 0 1 0 240 0a120 120 0 1 0-240 0M240 160l60-70'));
  const uri = URL.createObjectURL(await canvas.convertToBlob());
  return attachFile(store, tableId, { uri, mime: 'image/png' }, 'camera');
}

async function addPumps(store: Store, databaseId: string): Promise<void> {
  const tag = column('tag', 'barcode', { required: true });
  const pressure = column('pressure', 'decimal');
  const site = column('site', 'text', { sticky: true });
  const leaking = column('leaking', 'boolean');
  const photo = column('photo', 'photo');
  const place = column('place', 'location');
  const columns = [tag, pressure, site, leaking, photo, place];
  const tableId = await createTable(store, databaseId, { name: 'Pumps', columns });

  const rows = ['4.10', '3.85', '40.2', '2.90', '4.05', '3.70'].map((value, index): Cells => ({
    [tag.id]: scannedCell({ type: 'code128', data: `P-10${index + 1}` }),
    [pressure.id]: { value },
    [site.id]: { value: 'Boiler house' },
    [leaking.id]: { value: index === 3 },
    [place.id]: fixCell({ lat: 51.5074, lon: -0.1278, accuracyM: 4 + index, timestamp: Date.now(), mocked: false }),
  }));
  rows[0] = { ...rows[0], [photo.id]: await gaugePhoto(store, tableId) };
  await appendRecords(store, { tableId, source: 'workflow', rows: rows.slice(0, 4) });
  const correction = { kind: 'amend', seq: 3, reason: 'Point in the wrong place' } as const;
  await appendRecords(store, {
    tableId,
    source: 'manual',
    rows: [{ ...rows[2], [pressure.id]: { value: '4.02' } }],
    correction,
  });
  await voidRecord(store, tableId, 2, 'Wrong pump');
  await appendRecords(store, { tableId, source: 'workflow', rows: rows.slice(4) });
  const steps = [site, tag, pressure, place].map(usualStep);
  await workflows.save(store, { id: crypto.randomUUID(), tableId, name: 'Pump round', steps, repeat: true });
}

async function addColdRoom(store: Store, databaseId: string, name: string, count: number): Promise<void> {
  const temperature = column('temperature', 'decimal', { required: true });
  const tableId = await createTable(store, databaseId, { name, columns: [temperature] });
  const mapping = mappingFor(tableId, { id: crypto.randomUUID(), deviceId: sensors[0]?.peripheral.id });
  const reading = { ...(mapping.readings[0] as Reading), columnId: temperature.id };
  await mappings.save(store, { ...mapping, readings: [reading] });

  for (let done = 0; done < count; done += 200) {
    const rows = Array.from({ length: Math.min(200, count - done) }, (_, index) => {
      const packet = { bytes: Uint8Array.of(128 + 100 * Math.sin((done + index) / 9), 1), ...thisMoment() };
      return { [temperature.id]: readingCell(mapping, reading, temperature, packet) };
    });
    await appendRecords(store, { tableId, source: 'ble', rows });
  }
  await store.anchors.flush();
}

export async function loadSample(store: Store): Promise<void> {
  const databaseId = await createDatabase(store, 'North site');
  await addPumps(store, databaseId);
  await addColdRoom(store, databaseId, 'Cold room', 10);
}

export async function loadMany(store: Store, count: number): Promise<void> {
  await addColdRoom(store, await createDatabase(store, 'Archive'), `${formatCount(count)} readings`, count);
}
