import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

/** Runs the verifier as an auditor does. */
export function verify(...args) {
  const { status, stdout } = spawnSync('npm', ['run', '--silent', 'verify', '--', ...args], { encoding: 'utf8' });
  return { status, output: stdout };
}

export async function fingerprint(app) {
  await app.tab('Settings');
  return (await app.text(/^([0-9A-F]{4}\s?){8}$/).innerText()).replace('\n', ' ');
}

/** Reads a code off the screen, as another phone would. */
export async function readCode(picture) {
  const wasmBinary = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
  return (await readBarcodes(await picture.screenshot()))[0].text;
}
