import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { scannedCell } from '@/capture/barcode';
import type { PanelProps } from '@/components/capture/panel';
import { Button } from '@/components/kit/Buttons';
import { Empty } from '@/components/kit/Empty';
import { Hint } from '@/components/kit/Labelled';
import { Notice } from '@/components/kit/Notice';
import { useDevice } from '@/contexts/device';
import type { ScanEvent } from '@/device/scanner';
import type { Cell } from '@/types/value';
import { DARK, SPACE } from '@/utils/theme';

export function ScanPanel({ onCaptured, onCancel, isRepeat }: PanelProps): ReactNode {
  const { Viewfinder } = useDevice().scanner;
  const [torch, setTorch] = useState(false);
  const [problem, setProblem] = useState<string>();
  const [repeated, setRepeated] = useState<Cell>();
  const hasRead = useRef(false);

  function accept(cell: Cell): void {
    if (hasRead.current) return;
    hasRead.current = true;
    onCaptured(cell);
  }

  function onScan(event: ScanEvent): void {
    const cell = scannedCell(event);
    if (isRepeat?.(cell)) setRepeated(cell);
    else if (cell.value !== '') accept(cell);
  }

  if (problem !== undefined) {
    return (
      <Empty title="The camera didn’t start" hint={problem || 'Another app may be using it.'}>
        <Button icon="refresh" label="Try again" onPress={() => setProblem(undefined)} />
        <Button icon="keyboard" label="Type instead" onPress={onCancel} />
      </Empty>
    );
  }
  return (
    <View style={styles.panel}>
      <View style={styles.camera}>
        <Viewfinder torch={torch} onScan={onScan} onError={(message) => setProblem(message ?? '')} />
      </View>
      {!repeated && <Hint>The first code anywhere in the picture is read.</Hint>}
      {repeated && (
        <Notice text="This is the label that you just scanned. Point at the next one.">
          <Button icon="repeat" label="Use it again" onPress={() => accept(repeated)} />
        </Notice>
      )}
      <View style={styles.controls}>
        <Button
          icon={torch ? 'flashlight-off' : 'flashlight-on'}
          label={torch ? 'Torch off' : 'Torch on'}
          onPress={() => setTorch(!torch)}
        />
        <Button icon="close" label="Cancel" onPress={onCancel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: SPACE.small },
  camera: { flexGrow: 1, minHeight: 200, marginHorizontal: -SPACE.margin, backgroundColor: DARK.ground },
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
});
