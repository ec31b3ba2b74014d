import { spawnSync } from 'node:child_process';

/** Runs the verifier as an auditor does. */
export function verify(...args) {
  const { status, stdout } = spawnSync('npm', ['run', '--silent', 'verify', '--', ...args], { encoding: 'utf8' });
  return { status, output: stdout };
}

export async function fingerprint(app) {
  await app.tab('Settings');
  return (await app.text(/^([0-9A-F]{4}\s?){8}$/).innerText()).replace('\n', ' ');
}
