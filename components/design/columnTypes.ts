import type { Column, ColumnType } from '@/types/column';

export const TYPE_WORDS: Record<ColumnType, { title: string; detail: string }> = {
  text: { title: 'Text', detail: 'Words' },
  integer: { title: 'Integer', detail: 'A whole number' },
  decimal: { title: 'Decimal', detail: 'A number, kept exactly as entered' },
  boolean: { title: 'Boolean', detail: 'Yes or no' },
  datetime: { title: 'Date and time', detail: 'Shown in local time' },
  barcode: { title: 'Barcode', detail: 'QR, EAN-13, Code 128 or Data Matrix' },
  nfc: { title: 'NFC tag', detail: 'A tag’s text or id' },
  photo: { title: 'Photo', detail: 'From the camera or gallery' },
  audio: { title: 'Audio', detail: 'A recording' },
  file: { title: 'File', detail: 'Any file up to 200 MB' },
  location: { title: 'Location', detail: 'A GPS fix' },
};

export function describeColumn({ type, required, sticky }: Column): string {
  return [TYPE_WORDS[type].title, required && 'required', sticky && 'sticky'].filter(Boolean).join(' · ');
}
