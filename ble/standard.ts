// Services and characteristics that the Bluetooth SIG has assigned.

import type { Reading } from '@/types/mapping';

const BASE_UUID = '-0000-1000-8000-00805f9b34fb';

const NAMES: Record<string, string | undefined> = {
  '1800': 'Generic Access',
  '1801': 'Generic Attribute',
  '1809': 'Health Thermometer',
  '180A': 'Device Information',
  '180D': 'Heart Rate',
  '180F': 'Battery',
  '181A': 'Environmental Sensing',
  '181D': 'Weight Scale',
  '2A00': 'Device Name',
  '2A01': 'Appearance',
  '2A05': 'Service Changed',
  '2A19': 'Battery Level',
  '2A1C': 'Temperature Measurement',
  '2A24': 'Model Number',
  '2A25': 'Serial Number',
  '2A26': 'Firmware Revision',
  '2A27': 'Hardware Revision',
  '2A28': 'Software Revision',
  '2A29': 'Manufacturer Name',
  '2A37': 'Heart Rate Measurement',
  '2A6D': 'Pressure',
  '2A6E': 'Temperature',
  '2A6F': 'Humidity',
  '2A7B': 'Dew Point',
  '2A9D': 'Weight Measurement',
};

const FORMATS: Record<string, Partial<Reading> | undefined> = {
  '2A19': { decoder: 'uint8' },
  '2A6D': { decoder: 'uint32LE', scale: '0.1' },
  '2A6E': { decoder: 'int16LE', scale: '0.01', noReading: '0080' },
  '2A6F': { decoder: 'uint16LE', scale: '0.01', noReading: 'ffff' },
};

/** A UUID as people write it (`2A6E`, `0x2a6e`, in braces) in its full lower-case form, or null. */
export function parseUuid(typed: string): string | null {
  const digits = typed.toLowerCase().replace(/^\s*0x|[\s{}-]/g, '');
  if (/^([0-9a-f]{4}){1,2}$/.test(digits)) return digits.padStart(8, '0') + BASE_UUID;
  return /^[0-9a-f]{32}$/.test(digits) ? digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-') : null;
}

export function shortUuid(uuid: string): string {
  return uuid.startsWith('0000') && uuid.endsWith(BASE_UUID) ? uuid.slice(4, 8).toUpperCase() : uuid;
}

export function nameOfUuid(uuid: string): string {
  return NAMES[shortUuid(uuid)] ?? `Custom ${shortUuid(uuid).slice(0, 8)}`;
}

export function standardFormat(uuid: string): Partial<Reading> {
  return FORMATS[shortUuid(uuid)] ?? {};
}
