import type { ScanEvent } from '@/device/scanner';
import type { Cell } from '@/types/value';
import { nowIso } from '@/utils/time';

// A UPC-A label is an EAN-13 that starts with a zero. Android reports it as UPC-A; iOS drops the zero.
function symbologyOf({ type }: ScanEvent): string {
  return type === 'upc_a' ? 'ean13' : type;
}

/** A label's whole text, the same on Android and iOS. */
export function scannedText(event: ScanEvent): string {
  const text = (event.raw ?? event.data).toWellFormed();
  const symbology = symbologyOf(event);
  if (symbology === 'ean13') return /^\d{12}$/.test(text) ? `0${text}` : text;
  // Android starts a GS1 label with a marker that is not part of its data. Inner separators are.
  const unmarked = symbology === 'code128' ? text.replace(/^\]C1/, '') : text;
  return unmarked.startsWith('\u001d') ? unmarked.slice(1) : unmarked;
}

export function scannedCell(event: ScanEvent): Cell & { value: string } {
  return { value: scannedText(event), origin: { via: 'scan', at: nowIso(), symbology: symbologyOf(event) } };
}
