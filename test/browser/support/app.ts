import { readFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';

/** The app as a user works it: by the words on the screen that is in front. */
export class App {
  constructor(page) {
    this.page = page;
    this.phone = page.getByRole('main');
    this.panel = page.locator('aside');
  }

  async open(path = '/') {
    await this.page.goto(path);
    await expect(this.title).toBeVisible({ timeout: 60_000 });
  }

  get title() {
    return this.phone.getByRole('heading', { level: 1 });
  }

  role(role, name) {
    return this.phone.getByRole(role, { name, exact: true });
  }

  button(name) {
    return this.role('button', name).first();
  }

  field(label) {
    return this.role('textbox', label);
  }

  text(text) {
    return this.phone.getByText(text, { exact: true }).and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  async fill(values) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  async choose(label, option) {
    await this.tap(new RegExp(`^${label}:`), new RegExp(`^${option}`));
  }

  async see(...texts) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  async isOn(title) {
    await expect(this.title).toHaveText(title);
  }

  async tab(name) {
    const tab = this.role('tab', name);
    await expect(async () => {
      if (!(await tab.isVisible())) await this.button('Back').click({ timeout: 1000 });
      await tab.click({ timeout: 300 });
    }).toPass({ intervals: [0] });
    await this.isOn(name);
  }

  async pick(button, file) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(file);
  }

  /** Taps a button that opens the share sheet, which is a download here. */
  async share(button) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    const path = base.info().outputPath(download.suggestedFilename());
    await download.saveAs(path);
    return path;
  }

  row(seq) {
    return this.button(new RegExp(`#${seq} · `));
  }

  controls(section) {
    return this.panel.getByRole('group', { name: section, exact: true });
  }

  async press(section, name) {
    await this.controls(section).getByRole('button', { name, exact: true }).click();
  }

  async setAccess(capability, state) {
    await this.panel.getByLabel(capability, { exact: true }).selectOption(state);
  }

  async showLabel(text) {
    await this.panel.getByLabel('Label text').fill(text);
    await this.panel.getByLabel('Show the label').check();
  }

  async loadSample() {
    await this.press('Data', 'Load sample data');
    await expect(this.panel.getByText('Done: Load sample data')).toBeVisible();
  }

  async tamper(how, seq) {
    await this.controls('Tamper').getByLabel('Record').fill(String(seq));
    await this.press('Tamper', how);
    await expect(this.panel.getByText(`Done: ${how}`)).toBeVisible();
  }

  async createDatabase(name = 'North site') {
    await this.tap('New database');
    await this.fill({ Name: name });
    await this.tap('Save');
    await this.isOn(name);
  }

  async addColumn([name, type, ...switches]) {
    await this.tap('Add column');
    await this.fill({ 'Column name': name });
    await this.choose('Type', type);
    for (const label of switches) await this.role('switch', label).click();
    await this.tap('Done');
  }

  async createTable(name, ...columns) {
    await this.tap('New table');
    await this.fill({ 'Table name': name });
    for (const column of columns) await this.addColumn(column);
    await this.tap('Save');
    await this.isOn(name);
  }

  /** A new database with a table "Pumps", left on its Records screen. */
  async startWith(...columns) {
    await this.createDatabase();
    await this.createTable(
      'Pumps',
      ...(columns.length > 0
        ? columns
        : [
            ['tag', 'Text', 'Required'],
            ['pressure', 'Decimal'],
          ]),
    );
  }

  async saveRecord(values) {
    await this.tap('New record');
    await this.fill(values);
    await this.tap('Save');
    await expect(this.field('Filter')).toBeVisible();
  }

  async openMapping(device, characteristic, table, column) {
    await this.tab('Devices');
    await this.tap('Add a sensor', new RegExp(`^${device}`), new RegExp(`^${characteristic}`));
    await this.choose('Table', table);
    await this.choose('Column', column);
  }

  /** The records of the table in front, as a JSON export gives them. */
  async exported() {
    await this.tap('Table options', 'Export');
    await this.role('switch', 'Include media').click();
    const bundle = JSON.parse(readFileSync(await this.share('Export'), 'utf8'));
    await this.tap('Done');
    const [{ schemas, records }] = bundle.tables;
    const named = (byId = {}) =>
      Object.fromEntries(schemas.at(-1).columns.flatMap(({ id, name }) => (id in byId ? [[name, byId[id]]] : [])));
    return records.map((record) => ({
      ...record,
      values: named(record.values),
      origins: named(record.values.$origin),
    }));
  }
}

export const test = base.extend({
  // Every test also holds that nothing leaves this computer and that the console shows no error.
  app: async ({ page, context, baseURL }, provide) => {
    const faults = [];
    context.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith(baseURL) && !/^(blob|data):/.test(url)) faults.push(`A request to ${url}`);
    });
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    const app = new App(page);
    await app.open();
    await provide(app);
    expect(faults).toEqual([]);
  },
});

export const PHOTO = 'assets/icon.png';
