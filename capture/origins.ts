import { accuracyText } from '@/capture/location';
import type { Origin } from '@/types/value';
import { formatBytes } from '@/utils/bytes';
import { localTime } from '@/utils/time';
import { isLocation, valueText } from '@/utils/values';

/** How a value arrived, in words. A tampered origin of any shape comes out as text too. */
export function describeValue(value: unknown, origin: Origin | undefined): string {
  if (!origin) return 'Typed or default';
  const accuracy = accuracyText(isLocation(value) ? value.accuracyM : null);
  const detail = (key: string): string => valueText('text', origin[key as keyof Origin]);
  const size = formatBytes(Number(detail('bytes')));
  const ways: Record<Origin['via'], string> = {
    scan: `Scanned (${detail('symbology')})`,
    nfc: `Read from tag ${detail('uid')}`,
    gps: `GPS fix, ${accuracy}`,
    'mock-gps': 'Mock location, not a real fix',
    camera: `Camera, ${size}`,
    gallery: `Picked from the gallery, ${size}`,
    microphone: `Recorded, ${size}`,
    file: `Picked file, ${size}`,
    ble: `Sensor ${detail('device')}: bytes ${detail('raw')} as ${detail('decoder')} × ${detail('scale')} + ${detail('offset')}`,
  };
  const via = detail('via');
  return `${Object.hasOwn(ways, via) ? ways[origin.via] : via} · ${localTime(detail('at'))}`;
}
