import { plainDigits } from '@/capture/numbers';
import { Refusal } from '@/utils/errors';

const HOW = 'Enter latitude, then longitude, like this: 51.5074, -0.1278.';

/** Decimal degrees, or degrees, minutes and seconds with N, S, E and W, as maps show them. Throws a Refusal. */
export function parseCoordinates(typed: string): { lat: number; lon: number } {
  const text = plainDigits(typed.replace(/[º˚]/g, '°'))
    .toUpperCase()
    .replace(/^GEO:|[()]/g, '')
    .trim();
  const halves = text.length > 100 ? [] : split(text);
  const [lat, lon] = halves.map(degreesOf);
  if (lat === undefined || lon === undefined || halves.length > 2) throw new Refusal(HOW);
  return { lat, lon };
}

function split(text: string): string[] {
  const lettered = /^([^NS]+[NS])[\s,;]*([^EW]+[EW])$/.exec(text) ?? /^([NS].+?)[\s,;]*([EW].+)$/.exec(text);
  if (lettered) return lettered.slice(1);
  // Without both letters, "51° 30'" would be read as two coordinates.
  if (/[^\d\s.,;°+-]/.test(text)) return [];
  const halves = text.split(/\s*;\s*|\s*,\s+|\s+,?/);
  // A comma with no space parts the two only when the numbers use points: "51,5" may be one latitude.
  return halves.length === 1 && text.includes('.') ? text.split(',') : halves;
}

function degreesOf(half: string): number {
  const [, lead = '', body = '', trail = ''] = /^([NSEW+-]?)\s*([\d\s.,°'"′’”]+?)\s*([NSEW]?)$/.exec(half) ?? [];
  const parts = body
    .split(/[\s°'"′’”]+/)
    .filter(Boolean)
    .map((part) => Number(part.replace(',', '.')));
  const [degrees = NaN, minutes = 0, seconds = 0] = parts;
  const exact = degrees + minutes / 60 + seconds / 3600;
  if (Number.isNaN(exact) || parts.length > 3 || minutes >= 60 || seconds >= 60 || (lead && trail)) {
    throw new Refusal(HOW);
  }
  const size = parts.length > 1 ? Number(exact.toFixed(7)) : degrees;
  return /[SW-]/.test(lead + trail) && size > 0 ? -size : size;
}
