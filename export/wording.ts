// A report in an auditor's words, for the terminal and the screen alike.

import type { CorrectionReport, Report, TableReport, Verdict } from '@/export/report';
import { explainClock } from '@/proof/failure';
import { formatCount, plural, printable } from '@/utils/text';

export interface Section {
  heading: string;
  lines: string[];
}

const LONGEST_LIST = 20;
const LONGEST_LINE = 500;

const VERDICTS: Record<Verdict, [heading: string, meaning: string]> = {
  verified: ['Verified', 'Nothing in this export has changed since it was sealed, and its key is a known one.'],
  failed: ['Failed', 'Do not rely on this export.'],
  unreadable: ['Unreadable', 'Nothing could be checked.'],
  unconfirmed: ['Unconfirmed', 'The export is intact, but something is left to confirm.'],
};

/** The verdict's section comes first. */
export function describeReport(report: Report): Section[] {
  const { verdict, failure, doubts, origin, tables } = report;
  const [heading, meaning] = VERDICTS[verdict];
  const fault = failure
    ? [
        failure.table === null ? failure.message : `Table “${failure.table}”: ${failure.message}`,
        `Reason: ${failure.reason}`,
      ]
    : [];
  const sections: Section[] = [{ heading, lines: [meaning, ...fault, ...doubts] }];
  if (origin) {
    const { database, createdAt, fingerprint, from, to } = origin;
    const lines = [`Signed by the key ${fingerprint}`, `Exported ${utc(createdAt)}`];
    if (from || to) lines.push(`Date range: ${from ? utc(from) : 'the start'} to ${to ? utc(to) : 'the end'}`);
    if (report.receiptsMatched > 0)
      lines.push(`It continues the history of ${plural(report.receiptsMatched, 'receipt')}.`);
    sections.push({ heading: `Database “${database}”`, lines });
  }
  sections.push(...tables.map(describeTable), { heading: 'Notices', lines: noticesOf(report) });
  return sections
    .filter(({ lines }) => lines.length > 0)
    .map((section) => ({ heading: safe(section.heading), lines: section.lines.map(safe) }));
}

function describeTable(table: TableReport): Section {
  const { firstSeq, lastSeq, headSeq, corrections, renames, filesChecked, filesAbsent } = table;
  const [first, last, head] = [firstSeq, lastSeq, headSeq].map(formatCount);
  const voids = corrections.filter(({ kind }) => kind === 'voids').length;
  const lines = [
    lastSeq < firstSeq ? `No records, of ${head} in the table` : `Records ${first} to ${last} of ${head}`,
    `${plural(corrections.length - voids, 'amendment')}, ${plural(voids, 'void')}`,
    ...shortened(corrections.filter(({ isLater }) => !isLater).map(describeCorrection)),
    ...shortened(corrections.filter(({ isLater }) => isLater).map(describeCorrection)),
    ...shortened(
      renames.map(({ from, to, afterSeq }) => {
        const when = afterSeq > 0 ? `after record ${afterSeq}` : 'before the first record';
        return `The column “${from}” was renamed “${to}” ${when}.`;
      }),
    ),
  ];
  if (filesChecked > 0) lines.push(`Media: ${plural(filesChecked, 'file')} checked`);
  if (filesAbsent > 0) lines.push(`Media: ${plural(filesAbsent, 'file')} not included, and so not checked`);
  if (filesChecked + filesAbsent === 0) lines.push('Media: none attached');
  return { heading: `Table “${table.name}”`, lines };
}

function describeCorrection({ seq, kind, target, reason, isLater }: CorrectionReport): string {
  const subject = isLater ? `Record ${seq}, made after the exported range,` : `Record ${seq}`;
  const object = target === null ? 'a record before the exported range' : `record ${target}`;
  return `${subject} ${kind} ${object}${reason ? `: “${reason}”` : '.'}`;
}

function noticesOf({ tables, uncoveredFiles }: Report): string[] {
  return [
    ...tables.flatMap(({ name, clockWentBackAt: seq }) => (seq === null ? [] : `In “${name}”: ${explainClock(seq)}`)),
    ...shortened(uncoveredFiles.map((path) => `No proof covers the file “${path}”.`)),
  ];
}

function shortened(lines: string[]): string[] {
  const more = lines.length - LONGEST_LIST;
  return more > 0 ? [...lines.slice(0, LONGEST_LIST), `… and ${formatCount(more)} more.`] : lines;
}

function utc(time: string): string {
  return `${time.slice(0, 10)} ${time.slice(11, 19)} UTC`;
}

function safe(text: string): string {
  return printable(text.length > LONGEST_LINE ? `${text.slice(0, LONGEST_LINE)}…` : text).toWellFormed();
}
