import { z } from 'zod';
import type { ColumnType } from '@/types/column';
import { LIMITS } from '@/types/limits';
import type { Values } from '@/types/record';
import type { LocationValue, Origin } from '@/types/value';
import { UNKNOWN_MIME } from '@/utils/fileNames';
import { isObject } from '@/utils/json';
import { formatCount, lengthOf } from '@/utils/text';
import { localTime } from '@/utils/time';

const text = z
  .string()
  .min(1)
  .refine(
    (value) => value.length <= LIMITS.textLength || lengthOf(value) <= LIMITS.textLength,
    `Text can have at most ${formatCount(LIMITS.textLength)} characters.`,
  );
const time = z.iso.datetime({ precision: 3 });
const sha256 = z.string().regex(/^[0-9a-f]{64}$/);
const degrees = (name: string, limit: number): z.ZodNumber =>
  z.number().refine((value) => Math.abs(value) <= limit, `${name} must be between -${limit} and ${limit}.`);
const location = z.strictObject({
  lat: degrees('Latitude', 90),
  lon: degrees('Longitude', 180),
  accuracyM: z.number().min(0).nullable(),
  takenAt: time,
});

const RULES: Record<ColumnType, z.ZodType> = {
  text,
  barcode: text,
  nfc: text,
  integer: z.int(`A whole number must be within ±${formatCount(Number.MAX_SAFE_INTEGER)}.`),
  decimal: text.regex(/^-?\d+(\.\d+)?$/, 'Enter a number.'),
  boolean: z.boolean(),
  datetime: time,
  location,
  photo: sha256,
  audio: sha256,
  file: sha256,
};

/** Why a column of this type can't hold the value, or undefined when it can. */
export function valueProblem(type: ColumnType, value: unknown): string | undefined {
  return RULES[type].safeParse(value).error?.issues[0]?.message;
}

export function isLocation(value: unknown): value is LocationValue {
  return location.safeParse(value).success;
}

/** A value as people read and type it. Tampered data of any shape comes out as text too. */
export function valueText(type: ColumnType, value: unknown): string {
  if (value === undefined || value === null) return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'string') return type === 'datetime' ? localTime(value) : value;
  if (isLocation(value)) return [value.lat, value.lon].map(degreesText).join(', ');
  return JSON.stringify(value);
}

// Seven places are about a centimetre.
function degreesText(value: number): string {
  return value.toFixed(7).replace(/\.?0+$/, '');
}

export function originOf(values: Values, columnId: string): Origin | undefined {
  const origin = isObject(values.$origin) ? values.$origin[columnId] : undefined;
  return isObject(origin) ? (origin as unknown as Origin) : undefined;
}

export function fileNameOf(origin: Origin | undefined): string | undefined {
  return origin && 'name' in origin ? valueText('text', origin.name) : undefined;
}

export function reasonOf(values: Values): string {
  return valueText('text', values.$reason);
}

export function mimeOf(origin: Origin | undefined): string {
  return origin && 'mime' in origin ? valueText('text', origin.mime) : UNKNOWN_MIME;
}
