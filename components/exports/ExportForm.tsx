import { type ReactNode, useState } from 'react';
import { parseLocalDay } from '@/capture/times';
import { Exporting } from '@/components/exports/Exporting';
import { UnexportedNotice } from '@/components/exports/UnexportedNotice';
import { Choice, type Option } from '@/components/kit/Choice';
import { Empty } from '@/components/kit/Empty';
import { Page } from '@/components/kit/Page';
import { Sheet } from '@/components/kit/Sheet';
import { TextField } from '@/components/kit/TextField';
import { Toggle } from '@/components/kit/Toggle';
import type { Separator } from '@/export/format';
import type { ExportRequest } from '@/export/write';
import type { Database } from '@/store/databases';
import { collectRefusal, type FieldErrors, hasErrors } from '@/utils/errors';

const FORMATS: Option<Separator | null>[] = [
  { value: null, title: 'JSON bundle', detail: 'Records with their proofs' },
  { value: ',', title: 'CSV with commas', detail: 'With a proofs file. Numbers like 1.5' },
  { value: ';', title: 'CSV with semicolons', detail: 'With a proofs file. Numbers like 1,5' },
];

interface ExportFormProps {
  databases: Database[];
  /** The id of the database or table to start with. */
  initial: string | undefined;
}

export function ExportForm({ databases, initial }: ExportFormProps): ReactNode {
  const subjects = databases
    .filter(({ tables }) => tables.length > 0)
    .flatMap(({ id: databaseId, name, tables }) => [
      { value: databaseId, title: name, detail: 'The whole database', databaseId, tableId: null, tables },
      ...tables.map((table) => ({
        value: table.id,
        title: table.name,
        detail: `A table in ${name}`,
        databaseId,
        tableId: table.id,
        tables: [table],
      })),
    ]);
  const [subjectId, setSubjectId] = useState(initial ?? subjects[0]?.value);
  const [days, setDays] = useState({ from: '', to: '' });
  const [csvSeparator, setSeparator] = useState<Separator | null>(null);
  const [media, setMedia] = useState(true);
  const [errors, setErrors] = useState<FieldErrors>({});
  const [request, setRequest] = useState<ExportRequest>();
  const subject = subjects.find(({ value }) => value === subjectId);

  if (!subject) {
    return (
      <Page title="Export">
        <Empty title="Nothing to export" hint="Create a table and save a record first." />
      </Page>
    );
  }

  const start = (): void => {
    const found: FieldErrors = {};
    const [first, last] = (['from', 'to'] as const).map((end) =>
      days[end].trim() ? collectRefusal(found, end, () => parseLocalDay(days[end])) : undefined,
    );
    if (first && last && first.start > last.end) found.to = 'The last day is before the first.';
    setErrors(found);
    const range = { from: first?.start ?? null, to: last?.end ?? null };
    if (!hasErrors(found))
      setRequest({ databaseId: subject.databaseId, tableId: subject.tableId, range, media, csvSeparator });
  };

  const dayField = (end: 'from' | 'to', label: string): ReactNode => (
    <TextField
      label={label}
      keypad="figures"
      placeholder="YYYY-MM-DD"
      value={days[end]}
      error={errors[end]}
      onChange={(text) => setDays({ ...days, [end]: text })}
    />
  );

  return (
    <Page title="Export" foot={{ label: 'Export', onPress: start }}>
      <Choice label="What" options={subjects} value={subjectId} onChange={setSubjectId} />
      <UnexportedNotice tables={subject.tables} />
      <Choice label="Format" options={FORMATS} value={csvSeparator} onChange={setSeparator} />
      {dayField('from', 'First day (optional)')}
      {dayField('to', 'Last day (optional)')}
      <Toggle label="Include media" hint="Photos, recordings and files" isOn={media} onChange={setMedia} />
      {request && (
        <Sheet onClose={() => setRequest(undefined)}>
          <Exporting request={request} onClose={() => setRequest(undefined)} />
        </Sheet>
      )}
    </Page>
  );
}
