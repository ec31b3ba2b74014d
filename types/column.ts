export const COLUMN_TYPES = [
  'text',
  'integer',
  'decimal',
  'boolean',
  'datetime',
  'barcode',
  'nfc',
  'photo',
  'audio',
  'file',
  'location',
] as const;

export type ColumnType = (typeof COLUMN_TYPES)[number];
export type MediaType = 'photo' | 'audio' | 'file';
export type TextType = 'text' | 'barcode' | 'nfc';

/** A column as a schema version signs it. Its position is its place in the list. */
export interface SignedColumn {
  id: string;
  name: string;
  type: ColumnType;
  required: boolean;
}

export interface Column extends SignedColumn {
  sticky: boolean;
}

export function isMediaType(type: ColumnType): type is MediaType {
  return type === 'photo' || type === 'audio' || type === 'file';
}

export function isTextType(type: ColumnType): type is TextType {
  return type === 'text' || type === 'barcode' || type === 'nfc';
}
