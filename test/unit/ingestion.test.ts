import { expect, test, vi } from 'vitest';
import { Ingestion } from '@/ble/ingestion';
import { continueTable } from '@/store/continuation';
import { mappings } from '@/store/definitions';
import { deleteTable } from '@/store/removal';
import { selectRecords } from '@/store/rows';
import { readTable } from '@/store/table';
import { verifyAll } from '@/store/verify';
import { mappingFor } from '@/test/fakes/peripheral';
import { fakeRadio, int16 } from './support/sensors';
import { column, World } from './support/world';

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);
const COLUMNS = [column('value', 'decimal'), column('other', 'decimal')];

async function logging(settings, columns = COLUMNS) {
  const world = await World.open(columns);
  vi.useFakeTimers();
  const radio = fakeRadio();
  const ingestion = await Ingestion.open(world.store, radio);
  await ingestion.save(mappingFor(world.tableId, settings));
  const records = () => selectRecords(world.store.db, world.tableId, 'ORDER BY seq');
  return {
    ...radio,
    world,
    ingestion,
    records,
    tally: ingestion.tally('m'),
    values: async () => (await records()).map(({ values }) => values.value),
    start: (id = 'm') => ingestion.start(id).then(() => pass(100)),
    async expectNothingHeld() {
      await pass(1000);
      expect([radio.manager.held, vi.getTimerCount(), radio.background.isHeld]).toEqual([0, 0, false]);
    },
  };
}

test('a reading is sealed with its device, raw bytes and formula', async () => {
  const { sensor, start, records, background } = await logging({ constants: { other: '1.50' } });
  await start();
  sensor.send(Uint8Array.of(0x34, 0x09, 0xff));
  await pass(0);
  const [{ source, values }] = await records();
  const { characteristicUuid: characteristic } = sensor.characteristics[0];
  const formula = { raw: '3409', byteOffset: 0, decoder: 'int16LE', scale: '0.01', offset: '0' };
  expect([source, background.isHeld]).toEqual(['ble', true]);
  expect(values).toEqual({
    value: '23.56',
    other: '1.50',
    $origin: { value: { via: 'ble', at: new Date().toISOString(), device: 'C0:01', characteristic, ...formula } },
  });
});

test('eight hours at 1 Hz with 100 disconnects give exactly the readings delivered', { timeout: 900_000 }, async () => {
  const { world, sensor, manager, ingestion, tally, start, values, expectNothingHeld } = await logging();
  world.device.databases.at(-1).pragma('synchronous = OFF');
  await start();
  const delivered = [];
  for (let second = 0; second < 8 * 3600; second += 1) {
    if (manager.connections.get(sensor.id)?.monitors.size) delivered.push(String(second / 100));
    sensor.send(int16(second));
    if (second % 288 === 100) sensor.dropped.emit();
    await pass(1000);
  }
  await ingestion.stop('m');
  await expectNothingHeld();
  vi.useRealTimers();
  expect(manager.connectTimes).toHaveLength(101);
  expect(delivered).toHaveLength(8 * 3600 - 200);
  expect(await values()).toEqual(delivered);
  expect(tally).toMatchObject({
    insertCount: delivered.length,
    dropped: 0,
    skipped: 0,
    recent: { length: 120 },
    log: [{ times: 100 }],
  });
  expect((await verifyAll(world.store, world.tableId)).failure).toBeNull();
});

test('it retries after 2, 4, 8… up to 60 s, starts again from 2 after a success, and wakes the sensor each time', async () => {
  const { sensor, tally, start } = await logging({
    wake: { hex: 'a01f', characteristicUuid: '0000fff1-0000-1000-8000-00805f9b34fb' },
  });
  await start();
  sensor.isInRange = false;
  sensor.dropped.emit();
  for (const seconds of [2, 4, 8, 16, 32, 60, 60]) {
    expect([tally.state, tally.retryTick - performance.now()]).toEqual(['error', seconds * 1000]);
    await pass(seconds * 1000);
    expect(tally.state).toBe('connecting');
    await pass(15_000);
  }
  sensor.isInRange = true;
  await pass(62_000);
  expect([tally.state, sensor.written]).toEqual(['running', [Uint8Array.of(0xa0, 0x1f), Uint8Array.of(0xa0, 0x1f)]]);
  sensor.dropped.emit();
  await pass(0);
  expect(tally.retryTick - performance.now()).toBe(2000);
});

test('switching Bluetooth off is noticed without a disconnect event', async () => {
  const { manager, tally, start } = await logging();
  await start();
  manager.setRadio('PoweredOff');
  await pass(2100);
  expect(tally).toMatchObject({ state: 'error', lastError: 'Bluetooth is switched off on this phone.' });
  manager.setRadio('PoweredOn');
  await pass(4100);
  expect(tally.state).toBe('running');
});

test.each([
  ['at once', true, null],
  ['during connect', true, 10],
  ['during discovery', true, 30],
  ['while the device doesn’t answer', false, 5000],
  ['during backoff', false, 16_000],
])('Stop %s really stops', async (_when, isInRange, after) => {
  const { sensor, manager, ingestion, tally, expectNothingHeld } = await logging();
  sensor.isInRange = isInRange;
  const starting = ingestion.start('m');
  if (after) await starting.then(() => pass(after));
  await ingestion.stop('m');
  await expectNothingHeld();
  expect(manager.connectTimes.length).toBeLessThanOrEqual(1);
  expect(tally.state).toBe('idle');
});

test('two mappings share one connection and one monitor, and stopping one leaves the other', async () => {
  const { world, sensor, manager, ingestion, tally, start, background } = await logging();
  await ingestion.save(mappingFor(world.tableId, { id: 'second' }));
  await Promise.all([ingestion.start('second'), start()]);
  sensor.send(int16(1));
  await ingestion.stop('second');
  await pass(100);
  sensor.send(int16(2));
  await pass(0);
  expect([manager.connectTimes.length, manager.connections.get(sensor.id).monitors.size, background.isHeld]).toEqual([
    1,
    1,
    true,
  ]);
  expect([tally.insertCount, ingestion.tally('second').insertCount, tally.state]).toEqual([2, 1, 'running']);
});

test('polling reads on its timer, but never a characteristic that is being monitored', async () => {
  const { world, sensor, manager, ingestion, tally, start } = await logging({ mode: 'poll', pollSec: 5 });
  sensor.value = int16(100);
  await start();
  await pass(10_000);
  expect(tally.insertCount).toBe(3);
  await ingestion.save(mappingFor(world.tableId, { id: 'second' }));
  await start('second');
  const reads = vi.spyOn(manager, 'readCharacteristicForDevice');
  sensor.send(int16(200));
  await pass(20_000);
  expect([tally.insertCount, reads.mock.calls.length]).toEqual([4, 0]);
});

test('the minimum interval runs on the monotonic clock, from the last accepted reading', async () => {
  const { sensor, tally, start, values } = await logging({ minIntervalMs: 5000 });
  await start();
  for (const [after, raw] of [
    [0, -32768],
    [1, 100],
    [4999, 200],
    [1, 300],
    [2000, 400],
  ]) {
    await pass(after);
    vi.setSystemTime(Date.now() + (raw === 300 ? -1 : 1) * 3_600_000);
    sensor.send(int16(raw));
  }
  await pass(0);
  expect(await values()).toEqual(['1', '3']);
  expect(tally).toMatchObject({ skipped: 1, thinned: 2 });
});

test.each([false, true])(
  'a skipped reading leaves the packet’s others a record, unless it is required (%s)',
  async (required) => {
    const [reading] = mappingFor().readings;
    const readings = [reading, { ...reading, columnId: 'other', byteOffset: 2 }];
    const { sensor, tally, start, values } = await logging({ readings }, [
      COLUMNS[0],
      column('other', 'decimal', { required }),
    ]);
    await start();
    sensor.send(int16(100));
    await pass(0);
    expect(await values()).toEqual(required ? [] : ['1']);
    expect(tally.lastError).toBe('other was skipped. The packet has 2 bytes, and the reading needs 4.');
  },
);

test('a flood fills a bounded queue, and what is dropped is counted', async () => {
  const { sensor, ingestion, tally, start, values } = await logging();
  await start();
  for (let n = 0; n < 1200; n += 1) sensor.send(int16(n));
  await ingestion.stop('m');
  expect(tally).toMatchObject({ insertCount: 1000, dropped: 200 });
  expect(await values()).toHaveLength(1000);
});

test('a closed table stops it with the reason, and continuing carries the mapping over', async () => {
  const { world, sensor, tally, start, expectNothingHeld } = await logging();
  await start();
  sensor.send(int16(1));
  await pass(0);
  world.edit('DELETE FROM records');
  sensor.send(int16(2));
  await expectNothingHeld();
  expect(tally).toMatchObject({ state: 'error', dropped: 1, lastError: expect.stringContaining('is closed') });
  await expect(start()).rejects.toThrow('is closed');

  const tableId = await continueTable(world.store, await readTable(world.store, world.tableId), {
    name: 'Next',
    columns: COLUMNS,
  });
  await start();
  sensor.send(int16(3));
  await pass(0);
  expect((await readTable(world.store, tableId)).recordCount).toBe(1);
});

test('deleting a table stops and removes its mappings', async () => {
  const { world, start, expectNothingHeld } = await logging();
  await start();
  await deleteTable(world.store, world.tableId);
  await expectNothingHeld();
  expect(await mappings.list(world.store)).toEqual([]);
});

test('Start is refused for an unfilled required column, or a service that won’t start', async () => {
  const { world, ingestion, background, start, expectNothingHeld } = await logging({}, [
    COLUMNS[0],
    column('room', 'text', { required: true }),
  ]);
  await expect(start()).rejects.toThrow('“room” is required');
  await ingestion.save(mappingFor(world.tableId, { constants: { room: '2' } }));
  background.hold = () => Promise.reject(new Error('Not allowed'));
  await expect(start()).rejects.toThrow('Not allowed');
  await expectNothingHeld();
});

test.each([
  [true, 'running'],
  [false, 'paused'],
])('when a phone that reads in the background (%s) is hidden, it is %s', async (continues, state) => {
  const { world, system, background, tally, start } = await logging();
  background.continuesWhenHidden = continues;
  await start();
  system.visibility.emit(false);
  await pass(100);
  expect(tally.state).toBe(state);
  system.visibility.emit(true);
  await pass(100);
  expect(tally.state).toBe('running');
  expect((await Ingestion.open(world.store, fakeRadio())).tally('m')).toMatchObject({
    state: 'paused',
    isActive: false,
  });
});
