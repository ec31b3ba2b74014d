import { expect, test, vi } from 'vitest';
import { recoverPhoto } from '@/capture/attachments';
import { scannedCell } from '@/capture/barcode';
import { openNewRecord, openRun } from '@/capture/openForm';
import { usualStep } from '@/capture/workflow';
import { deleteWorkflow, saveWorkflow } from '@/capture/workflowEdits';
import { unsavedSlots } from '@/store/drafts';
import { redesignTable } from '@/store/schemas';
import { column, World } from './support/world';

const COLUMNS = [column('site', 'barcode', { sticky: true }), column('tag', 'text'), column('photo', 'photo')];

const formOf = (world) => openNewRecord(world.store, world.tableId, '.');

test('a sticky value keeps its origin from record to record, and over a restart', async () => {
  const world = await World.open(COLUMNS);
  const form = await formOf(world);
  const site = scannedCell({ type: 'qr', data: 'North' });
  form.set('site', site);
  form.set('tag', { typed: 'P-1' });
  await form.save(true);
  await form.flush();
  const next = await formOf(await world.restart());
  expect(next.state).toMatchObject({ wasRestored: false });
  expect(await unsavedSlots(world.store, world.tableId)).toEqual([]);
  expect((await next.save(true)).values).toEqual({ site: 'North', $origin: { site: site.origin } });
});

test('a double tap makes one record, and text typed during a save is kept', async () => {
  const world = await World.open(COLUMNS);
  vi.useFakeTimers({ toFake: ['performance'] });
  const form = await formOf(world);
  form.set('site', { typed: 'North' });
  await Promise.all([form.save(true), form.save(true)]);
  await form.save(true);
  expect(await world.shown()).toHaveLength(1);

  form.set('tag', { typed: 'P-2' });
  world.store.changes.subscribe(() => form.set('tag', { typed: 'P-3' }));
  expect((await form.save(true)).values.tag).toBe('P-2');
  expect(form.state.draft.entries.tag).toEqual({ typed: 'P-3' });
});

test('a form survives the app being killed behind the camera, and gets its photo', async () => {
  const world = await World.open(COLUMNS);
  const form = await formOf(world);
  form.set('tag', { typed: 'P-1' });
  await new Promise((cameraOpened) => form.attach('photo', 'camera', () => new Promise(() => cameraOpened())));
  await world.restart();
  await recoverPhoto(world.store, { recoverPhoto: async () => world.pick('a photo') });
  const restored = await formOf(world);
  expect(restored.state.wasRestored).toBe(true);
  expect((await restored.save(false)).values).toMatchObject({
    tag: 'P-1',
    $origin: { photo: { via: 'camera', mime: 'image/jpeg', bytes: 7 } },
  });
});

test('a recovered photo that finds the disk full is kept for another try, and the form says so', async () => {
  const world = await World.open(COLUMNS);
  const form = await formOf(world);
  await new Promise((cameraOpened) => form.attach('photo', 'camera', () => new Promise(() => cameraOpened())));
  await world.restart();
  world.device.files.freeBytes = async () => 0;
  await Promise.allSettled([recoverPhoto(world.store, { recoverPhoto: async () => world.pick('a photo') })]);
  const restored = await formOf(world);
  expect(await restored.save(false)).toBeNull();
  expect(restored.state.errors.photo).toContain('full');
  expect(await unsavedSlots(world.store, world.tableId)).toEqual(['new']);

  world.device.files.freeBytes = async () => Infinity;
  const { via, picked } = restored.state.unstored.photo.kept;
  await restored.attach('photo', via, async () => picked);
  expect((await restored.save(false)).values.$origin.photo).toMatchObject({ via: 'camera', bytes: 7 });
});

test('a photo that found the disk full is still offered after leaving the form, until it is let go', async () => {
  const world = await World.open(COLUMNS);
  world.device.files.freeBytes = async () => 0;
  const form = await formOf(world);
  await form.attach('photo', 'camera', async () => world.pick('a photo'));
  const again = await formOf(world);
  expect(again.state.unstored.photo?.kept.via).toBe('camera');
  expect(again.state.errors.photo).toContain('full');
  again.set('photo', undefined);
  expect((await formOf(world)).state.unstored.photo).toBeUndefined();
});

test.each([true, false])(
  'Save waits for a file that is being copied, and saves nothing if it fails (%s)',
  async (hasRoom) => {
    const world = await World.open(COLUMNS);
    const form = await formOf(world);
    let saving;
    world.device.files.freeBytes = async () => {
      saving = form.save(false);
      return hasRoom ? Infinity : 0;
    };
    form.set('tag', { typed: 'P-1' });
    await form.attach('photo', 'gallery', async () => world.pick('a photo'));
    expect((await saving)?.values.photo.length ?? form.state.errors.photo).toEqual(
      hasRoom ? 64 : expect.stringContaining('full'),
    );
  },
);

async function workflowIn(world) {
  const workflow = { id: 'w', tableId: world.tableId, name: 'Round', repeat: true, steps: COLUMNS.map(usualStep) };
  await saveWorkflow(world.store, workflow);
  return workflow;
}

test('a run resumes after a restart, and a double tap on Next does not save it', async () => {
  const world = await World.open(COLUMNS);
  const workflow = await workflowIn(world);
  vi.useFakeTimers({ toFake: ['performance'] });
  const { form } = await openRun(world.store, 'w', '.');
  form.set('site', { typed: 'North' });
  await form.flush();
  const run = await openRun((await world.restart()).store, 'w', '.');
  expect(run.step.columnId).toBe('tag');
  expect([await run.advance(), await run.advance()]).toEqual([null, null]);
  expect(run.step.columnId).toBe('photo');
  await deleteWorkflow(world.store, workflow);
  expect(await unsavedSlots(world.store, world.tableId)).toEqual([]);
});

test('a run follows a table whose columns have changed', async () => {
  const world = await World.open(COLUMNS);
  await workflowIn(world);
  await redesignTable(world.store, world.tableId, {
    columns: [column('place', 'location', { required: true }), column('site', 'integer')],
  });
  const { steps } = (await openRun(world.store, 'w', '.')).state;
  expect(steps).toMatchObject([
    { columnId: 'site', method: 'manual' },
    { columnId: 'place', method: 'location' },
  ]);
});

test('a photo that found no room is kept for another try, and the record waits for a decision', async () => {
  const world = await World.open(COLUMNS);
  const form = await formOf(world);
  world.device.files.freeBytes = async () => 0;
  form.set('tag', { typed: 'P-1' });
  await form.attach('photo', 'camera', async () => world.pick('a photo'));
  expect(await form.save(false)).toBeNull();
  world.device.files.freeBytes = async () => Infinity;
  const { picked } = form.state.unstored.photo.kept;
  await form.attach('photo', 'camera', async () => picked);
  expect((await form.save(false)).values.photo).toHaveLength(64);
});

test('a form that is opened again during a copy gets the file, and no draft comes back after its save', async () => {
  const world = await World.open(COLUMNS);
  const left = await formOf(world);
  let saving;
  world.device.files.freeBytes = async () => {
    saving = formOf(world).then((reopened) => reopened.save(false));
    return Infinity;
  };
  await left.attach('photo', 'gallery', async () => world.pick('a photo'));
  expect((await saving).values.photo).toHaveLength(64);
  await left.flush();
  expect(await unsavedSlots(world.store, world.tableId)).toEqual([]);
  expect(await unsavedSlots((await world.restart()).store, world.tableId)).toEqual([]);
});

test('every label and tag of the record before counts as a repeat', async () => {
  const world = await World.open(COLUMNS);
  await saveWorkflow(world.store, { ...(await workflowIn(world)), steps: [usualStep(COLUMNS[1])] });
  const run = await openRun(world.store, 'w', '.');
  const cells = [{ value: 'A' }, { value: 'B' }, { value: 'Bay', origin: { via: 'nfc', uid: '04' } }];
  cells.forEach((cell) => run.noteCapture(cell));
  for (const areRepeats of [true, false]) {
    run.form.set('tag', { typed: 'P' });
    await run.advance();
    expect(cells.map(run.isRepeat)).toEqual(Array(3).fill(areRepeats));
  }
});

test('a double tap on Save takes a sensor’s reading once', async () => {
  const world = await World.open(COLUMNS);
  await saveWorkflow(world.store, { ...(await workflowIn(world)), steps: [usualStep(COLUMNS[1])] });
  vi.useFakeTimers({ toFake: ['performance'] });
  const run = await openRun(world.store, 'w', '.');
  run.offer(() => ({ cell: { value: '23.5' }, isFresh: true }));
  expect([await run.advance(), await run.advance()]).toMatchObject([{ seq: 1 }, null]);
});
