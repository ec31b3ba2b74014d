import { bytesToHex } from '@noble/hashes/utils.js';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { readingCell } from '@/ble/cells';
import { bytesInUse } from '@/ble/decode';
import type { FeedSource } from '@/ble/feed';
import { ageOf } from '@/ble/packet';
import { Hint, Labelled } from '@/components/kit/Labelled';
import { Words } from '@/components/kit/Words';
import { FeedState } from '@/components/sensors/FeedState';
import { useFeed } from '@/hooks/useFeed';
import type { ColumnType } from '@/types/column';
import type { Reading } from '@/types/mapping';
import { collectRefusal, type FieldErrors } from '@/utils/errors';
import { inGroups } from '@/utils/text';
import { formatDuration } from '@/utils/time';
import { valueText } from '@/utils/values';

interface PreviewProps {
  source: FeedSource;
  /** Undefined while one of its fields can't be read. */
  reading: Reading | undefined;
  type: ColumnType;
}

function spaced(bytes: Uint8Array): string {
  return inGroups(bytesToHex(bytes), 2);
}

export function Preview({ source, reading, type }: PreviewProps): ReactNode {
  const { packet, status } = useFeed(source, true);
  const errors: FieldErrors = {};
  const cell =
    packet && reading && collectRefusal(errors, 'skipped', () => readingCell(source, reading, { type }, packet));
  const used = packet && reading ? bytesInUse(packet.bytes, reading) : new Uint8Array();
  const start = reading?.byteOffset ?? 0;
  return (
    <Labelled label="Live preview" error={errors.skipped && `Skipped. ${errors.skipped}`}>
      {cell && <Words size="huge">{valueText(type, cell.value)}</Words>}
      {packet && (
        <>
          <Words tone="grey" selectable>
            {start > 0 && `${spaced(packet.bytes.subarray(0, start))} `}
            <Words style={styles.used}>{spaced(used)}</Words> {spaced(packet.bytes.subarray(start + used.length))}
          </Words>
          <Hint>Raw hex, {formatDuration(ageOf(packet))} old. The bytes in use are underlined.</Hint>
        </>
      )}
      <FeedState status={status} hasPacket={packet !== undefined} />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  used: { textDecorationLine: 'underline' },
});
