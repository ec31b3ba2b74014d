import { useIsFocused } from 'expo-router';
import { type ComponentType, type ReactNode, useState } from 'react';
import { AccessNotice } from '@/components/capture/AccessNotice';
import { FixPanel } from '@/components/capture/FixPanel';
import type { PanelProps } from '@/components/capture/panel';
import { ScanPanel } from '@/components/capture/ScanPanel';
import { TagPanel } from '@/components/capture/TagPanel';
import { Button } from '@/components/kit/Buttons';
import type { GlyphName } from '@/components/kit/Glyph';
import { Group } from '@/components/kit/Labelled';
import { Page } from '@/components/kit/Page';
import { Sheet } from '@/components/kit/Sheet';
import { useDevice } from '@/contexts/device';
import { useAccess } from '@/hooks/useAccess';
import { useOnAppear } from '@/hooks/useOnAppear';
import type { Cell } from '@/types/value';

export type Hardware = 'scanner' | 'nfc' | 'locator';

const WAYS: Record<Hardware, { icon: GlyphName; label: string; title: string; Panel: ComponentType<PanelProps> }> = {
  scanner: { icon: 'qr-code-scanner', label: 'Scan', title: 'Scanner', Panel: ScanPanel },
  nfc: { icon: 'nfc', label: 'Read tag', title: 'NFC tag', Panel: TagPanel },
  locator: { icon: 'my-location', label: 'Get a fix', title: 'Location', Panel: FixPanel },
};

export interface CaptureProps {
  hardware: Hardware;
  onCaptured(cell: Cell): void;
  label?: string;
  instead?: string;
  /** In a workflow the capture takes the input's place on the step's page, and may start by itself. */
  step?: { startsItself: boolean; isRepeat?(cell: Cell): boolean };
  /** The input for typing the value by hand. */
  children?: ReactNode;
}

/** The way from a button, through the permission, to a value read by hardware. */
export function Capture({
  hardware,
  onCaptured,
  label,
  instead = 'You can type the value.',
  step,
  children,
}: CaptureProps): ReactNode {
  const device = useDevice();
  const access = useAccess(device[hardware].access);
  const isFocused = useIsFocused();
  const [isOpen, setOpen] = useState(false);
  const { Panel, title, ...button } = WAYS[hardware];
  const start = (): Promise<void> => access.ask().then(setOpen);
  const close = (): void => setOpen(false);
  useOnAppear(() => step?.startsItself && start());

  function finish(cell: Cell): void {
    device.system.haptic('success');
    close();
    onCaptured(cell);
  }

  const panel = isOpen && isFocused && <Panel onCaptured={finish} onCancel={close} isRepeat={step?.isRepeat} />;
  if (panel && step) return panel;
  return (
    <Group>
      {children}
      {access.state !== 'noHardware' && (
        <Button icon={button.icon} label={label ?? button.label} disabled={access.obstacle !== null} onPress={start} />
      )}
      <AccessNotice access={access} instead={instead} />
      {panel && (
        <Sheet onClose={close}>
          <Page title={title}>{panel}</Page>
        </Sheet>
      )}
    </Group>
  );
}
