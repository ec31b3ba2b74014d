import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DeviceKey } from '@/components/DeviceKey';
import { Fact } from '@/components/kit/Labelled';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { Toggle } from '@/components/kit/Toggle';
import { useDevice } from '@/contexts/device';
import { usePalette } from '@/contexts/palette';
import { useServices } from '@/contexts/services';
import { useAction } from '@/hooks/useAction';
import { writeFlag } from '@/store/flags';
import { LIGHT } from '@/utils/theme';

export default function SettingsScreen(): ReactNode {
  const { store } = useServices();
  const { run, problem } = useAction();
  return (
    <Page isTab title="Settings" problem={problem}>
      <DeviceKey />
      <Row title="Export" detail="Records with their proofs" onPress={() => router.navigate('/export')} />
      <Row title="Check an export" detail="From this phone or another" onPress={() => router.navigate('/check')} />
      <Toggle
        label="Inverted colours"
        isOn={usePalette() === LIGHT}
        onChange={(isOn) => run(() => writeFlag(store, 'inverted', isOn))}
      />
      <Fact label="Version" text={`Sealbook ${useDevice().system.version}`} />
    </Page>
  );
}
