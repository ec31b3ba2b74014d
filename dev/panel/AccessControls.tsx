import type { ReactNode } from 'react';
import { access, background, system } from '@/dev/hardware';
import { Check, Section, Select } from '@/dev/panel/controls';
import { ACCESS_STATES, type AccessState } from '@/device/access';
import { useObserved } from '@/hooks/useObserved';
import type { FakeAccess } from '@/test/fakes/access';

const behaveAsIos = (isIos: boolean): unknown => Object.assign(background, { continuesWhenHidden: !isIos });

function refusePrompts(refuses: boolean): void {
  for (const fake of Object.values(access)) fake.set({ answer: refuses ? 'denied' : 'granted' });
}

function AccessRow({ fake }: { fake: FakeAccess }): ReactNode {
  const { state, prompts, settingsOpened } = useObserved(fake);

  // On a phone the user changes this in the system's settings, then comes back.
  function change(next: AccessState): void {
    fake.set({ state: next });
    system.visibility.emit(true);
  }

  return (
    <div className="line" data-testid={fake.capability}>
      <Select label={fake.capability} options={ACCESS_STATES} value={state} onChange={change} />
      <small>
        prompts: {prompts}, settings opened: {settingsOpened}
      </small>
    </div>
  );
}

export function AccessControls(): ReactNode {
  return (
    <Section title="Phone">
      {Object.values(access).map((fake) => (
        <AccessRow key={fake.capability} fake={fake} />
      ))}
      <Check label="Refuse prompts" onChange={refusePrompts} />
      <Check label="Background rules of iOS" onChange={behaveAsIos} />
      <Check label="App is hidden" onChange={(isHidden) => system.visibility.emit(!isHidden)} />
      <small>success haptics: {useObserved(system).success}</small>
    </Section>
  );
}
