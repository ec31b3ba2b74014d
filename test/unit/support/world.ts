import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { onTestFinished } from 'vitest';
import { attachFile } from '@/capture/attachments';
import { appendRecords, voidRecord } from '@/store/append';
import { listRecords } from '@/store/browse';
import { createDatabase } from '@/store/databases';
import { openStore } from '@/store/open';
import { createTable, redesignTable } from '@/store/schemas';
import { FakeKeystore } from '@/test/fakes/keystore';
import { folderDevice } from '@/test/fakes/storage';

export const cases = (name) => JSON.parse(readFileSync(join('test/cases', name), 'utf8'));

export function scratch() {
  const folder = mkdtempSync(join(tmpdir(), 'sealbook-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A column whose id is its name. */
export const column = (name, type, flags) => ({ id: name, name, type, required: false, sticky: false, ...flags });

export const PUMPS = [
  column('tag', 'text', { required: true }),
  column('pressure', 'decimal'),
  column('photo', 'photo'),
];

/** A phone with one database, on real SQLite and real files. */
export class World {
  static async open(columns = PUMPS) {
    const world = await new World(scratch()).restart();
    world.databaseId = await createDatabase(world.store, 'North site');
    world.tableId = await world.addTable('Pumps', columns);
    return world;
  }

  /** Six records: 3 has a photo, 4 amends 1 and 5 voids 2. A column is renamed after the third. */
  static async withHistory() {
    const world = await World.open();
    await world.save({ tag: 'P-1', pressure: '1.50' });
    await world.save({ tag: 'P-2' });
    world.photo = await world.attach('a photo');
    await world.save({ tag: 'P-3', photo: world.photo });
    await redesignTable(world.store, world.tableId, { columns: PUMPS.with(1, { ...PUMPS[1], name: 'bar' }) });
    await world.save({ tag: 'P-1', pressure: '1.05' }, { correction: { kind: 'amend', seq: 1, reason: 'Typo' } });
    await voidRecord(world.store, world.tableId, 2, 'Wrong pump');
    await world.save({ tag: 'P-6' });
    return world;
  }

  constructor(folder, keystore) {
    this.folder = folder;
    this.device = folderDevice(folder, keystore);
    onTestFinished(() => this.stop());
  }

  stop() {
    for (const database of this.device.databases) database.close();
  }

  async restart(device = this.device) {
    this.stop();
    this.store = await openStore(device);
    return this;
  }

  /** Another phone in the very same state, not yet started. */
  copy() {
    const { databaseId, tableId, photo } = this;
    const copy = new World(scratch(), new FakeKeystore(new Map(this.device.keystore.entries)));
    cpSync(this.folder, copy.folder, { recursive: true });
    return Object.assign(copy, { databaseId, tableId, photo });
  }

  path(relative) {
    return join(this.folder, relative);
  }

  /** Edits the database file from outside the app. */
  edit(script) {
    const database = new Database(this.path('sealbook.db'));
    database.pragma('foreign_keys = OFF');
    database.exec(script);
    database.close();
  }

  addTable(name, columns = PUMPS) {
    return createTable(this.store, this.databaseId, { name, columns });
  }

  async save(values, addition) {
    const cells = Object.entries(values).map(([id, value]) => [id, value.value === undefined ? { value } : value]);
    const rows = [Object.fromEntries(cells)];
    return (await appendRecords(this.store, { tableId: this.tableId, source: 'manual', rows, ...addition }))[0];
  }

  pick(content) {
    const uri = this.path(randomUUID());
    writeFileSync(uri, content);
    return { uri, mime: 'image/jpeg' };
  }

  attach(content) {
    return attachFile(this.store, this.tableId, this.pick(content), 'camera');
  }

  async shown(request) {
    return (await listRecords(this.store, this.tableId, request)).records;
  }

  async badges() {
    return (await this.shown()).map(({ verifyState }) => verifyState);
  }
}
