import { type Column, isMediaType } from '@/types/column';
import type { SealedRecord } from '@/types/record';
import { printable } from '@/utils/text';
import { fileNameOf, originOf, reasonOf, valueText } from '@/utils/values';

const MEDIA_WORDS = { photo: 'Photo', audio: 'Audio', file: 'File' };
const LONGEST_PART = 120;

/** A record's first three columns, on one line. */
export function summaryOf({ values, voids }: SealedRecord, columns: Column[]): string {
  const parts = columns.slice(0, 3).map(({ id, type }) => {
    const text = valueText(type, values[id]);
    if (!text || !isMediaType(type)) return text || '–';
    return (type === 'file' && fileNameOf(originOf(values, id))) || MEDIA_WORDS[type];
  });
  return (voids === null ? parts : ['Void marker', reasonOf(values)])
    .filter(Boolean)
    .map((part) => printable(part.slice(0, LONGEST_PART).replace(/\s+/g, ' ')).toWellFormed())
    .join(' · ');
}
