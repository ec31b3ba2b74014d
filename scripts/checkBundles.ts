// Run after `expo export --source-maps`: a phone's bundle must hold the app and nothing that exists only for development.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

for (const platform of ['android', 'ios']) {
  const folder = join('dist/_expo/static/js', platform);
  const sources = readdirSync(folder)
    .filter((name) => name.endsWith('.hbc.map'))
    .flatMap((name) => (JSON.parse(readFileSync(join(folder, name), 'utf8')) as { sources: string[] }).sources)
    .map((source) => source.replace(process.cwd(), ''));
  if (!sources.includes('/store/append.ts')) throw new Error(`The ${platform} Hermes bundle does not hold the app.`);
  const strays = sources.filter((source) => /^\/(dev|test|scripts)\//.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or scripts/`);
}
