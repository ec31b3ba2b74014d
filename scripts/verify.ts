import * as crypto from 'node:crypto';
import { parseArgs } from 'node:util';
import { opensslChecking } from '@/device/adapters/checking';
import { membersOf } from '@/export/archive';
import { checkExport, type CheckRequest } from '@/export/check';
import { Unreadable } from '@/export/format';
import { newReport, type Report, type Verdict } from '@/export/report';
import { describeReport } from '@/export/wording';
import { folderMembers, openFile, unpackedFolder } from '@/scripts/verify/disk';
import { joinFingerprints, readKey, readText, userPath } from '@/scripts/verify/inputs';
import { closing } from '@/utils/bytes';
import { formatCount, printable } from '@/utils/text';

const USAGE = 'Usage: npm run verify -- PATH [--key FINGERPRINT_OR_KEY_FILE]... [--receipt FILE]... [--json]';

const EXIT_CODES: Record<Verdict, number> = { verified: 0, failed: 1, unreadable: 2, unconfirmed: 3 };

function showProgress(text: string): void {
  if (process.stderr.isTTY) process.stderr.write(`\r\u001b[K${text}`);
}

async function verify(args: string[]): Promise<Report> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      key: { type: 'string', multiple: true, default: [] },
      receipt: { type: 'string', multiple: true, default: [] },
      json: { type: 'boolean' },
    },
  });
  if (positionals.length !== 1) throw new Unreadable(`Name one export. ${USAGE}`);
  const path = userPath(positionals[0] as string);
  const request: CheckRequest = {
    checking: opensslChecking(crypto, Buffer),
    keys: await Promise.all(values.key.map(readKey)),
    receipts: await Promise.all(values.receipt.map(readText)),
    onProgress: (done, total) => showProgress(`Checked ${formatCount(done)} of ${formatCount(total)} records`),
  };
  const folder = await unpackedFolder(path);
  if (folder) return checkExport(() => folderMembers(folder), request);
  return closing(await openFile(path), (file) => checkExport(() => membersOf(file), request));
}

function explain({ code, path, message }: NodeJS.ErrnoException): string {
  if (code === 'ENOENT') return `There is no file or folder “${path}”.`;
  if (code === 'EACCES') return `You are not allowed to read “${path}”.`;
  return code?.startsWith('ERR_PARSE_ARGS') ? `${message.split('. ')[0]}. ${USAGE}` : message;
}

function asText(report: Report): string {
  return describeReport(report)
    .map(({ heading, lines }, index) => [index === 0 ? heading.toUpperCase() : heading, ...lines].join('\n  '))
    .join('\n\n');
}

async function main(): Promise<void> {
  const args = joinFingerprints(process.argv.slice(2));
  if (args.includes('--help') || args.includes('-h')) return console.log(USAGE);
  // Should the process end early, it must not end with the code for Verified.
  process.exitCode = EXIT_CODES.unreadable;
  const report = await verify(args).catch((error: Error) => newReport('unreadable', [explain(error)]));
  showProgress('');
  console.log(args.includes('--json') ? printable(JSON.stringify(report)) : asText(report));
  process.exitCode = EXIT_CODES[report.verdict];
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', () => undefined);
void main();
