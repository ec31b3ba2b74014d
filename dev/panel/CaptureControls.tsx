import { type ReactNode, useEffect, useState } from 'react';
import { camera, gps, nfc } from '@/dev/hardware';
import { Check, Input, Section, Select } from '@/dev/panel/controls';
import type { Fix } from '@/device/location';
import { textTag } from '@/test/fakes/nfc';

const SYMBOLOGIES = ['code128', 'qr', 'ean13', 'datamatrix'];

const FIXES: Record<string, Partial<Fix>> = {
  'Good fix': { accuracyM: 4.5 },
  'Coarse fix': { accuracyM: 65, lat: 51.508, lon: -0.128 },
  'Cached fix': { accuracyM: 3, lat: 48.8566, lon: 2.3522, timestamp: 0 },
  'Mock fix': { accuracyM: 1, mocked: true },
};

const setCamera = (facts: Partial<typeof camera>): unknown => Object.assign(camera, facts);

function allowOnlyApproximate(isApproximate: boolean): void {
  gps.permission = { ...gps.permission, android: { accuracy: isApproximate ? 'coarse' : 'fine' } };
}

export function CaptureControls(): ReactNode {
  const [data, setData] = useState('P-101');
  const [type, setType] = useState('code128');
  const [isShown, setShown] = useState(false);
  const [tagText, setTagText] = useState('Bay 4');
  useEffect(() => void setCamera({ label: isShown ? { type, data } : null }), [isShown, type, data]);

  return (
    <>
      <Section title="Camera">
        <Input label="Label text" value={data} onChange={setData} />
        <Select label="Symbology" options={SYMBOLOGIES} value={type} onChange={setType} />
        <Check label="Show the label" onChange={setShown} />
        <Check label="Camera fails to start" onChange={(isBroken) => setCamera({ isBroken })} />
        <Check label="Use the computer’s camera" onChange={(isReal) => setCamera({ isReal })} />
      </Section>
      <Section title="NFC">
        <Input label="Tag text" value={tagText} onChange={setTagText} />
        <button onClick={() => nfc.tap(textTag(tagText))}>Tap the tag</button>
        <button onClick={() => nfc.tap(textTag(tagText), true)}>Pull it away mid-read</button>
      </Section>
      <Section title="Location">
        {Object.entries(FIXES).map(([label, fix]) => (
          <button key={label} onClick={() => gps.give(fix)}>
            {label}
          </button>
        ))}
        <Check label="Approximate only" onChange={allowOnlyApproximate} />
      </Section>
    </>
  );
}
