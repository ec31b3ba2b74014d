import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Point } from '@/ble/tally';
import { Hint } from '@/components/kit/Labelled';
import { usePalette } from '@/contexts/palette';
import { plural } from '@/utils/text';
import { formatDuration } from '@/utils/time';

const HEIGHT = 80;
const INSET = 3;

/** Recent readings against time. The line breaks wherever readings are missing. */
export function Chart({ points }: { points: Point[] }): ReactNode {
  const { ink, grey } = usePalette();
  const [width, setWidth] = useState(0);
  const byValue = [...points].sort((a, b) => Number(a.value) - Number(b.value));
  const [first, last, lowest, highest] = [points[0], points.at(-1), byValue[0], byValue.at(-1)];
  if (!first || !last || !lowest || !highest || points.length < 2) return null;

  const span = last.tick - first.tick;
  const spread = Number(highest.value) - Number(lowest.value);
  const x = ({ tick }: Point): string => (INSET + ((tick - first.tick) / (span || 1)) * (width - 2 * INSET)).toFixed(1);
  const share = ({ value }: Point): number =>
    spread > 0 && spread < Infinity ? (Number(highest.value) - Number(value)) / spread : 0.5;
  const at = (point: Point): string => `${x(point)} ${(INSET + share(point) * (HEIGHT - 2 * INSET)).toFixed(1)}`;

  const line = points.map((point) => (point.afterGap || point === first ? `M${at(point)}h0.1` : `L${at(point)}`));
  const gaps = points.flatMap((point, index) => {
    const before = points[index - 1];
    return before && point.afterGap ? `M${at(before)}L${at(point)}` : [];
  });
  const caption = `Min ${lowest.value} · max ${highest.value} · last ${formatDuration(span)} · ${plural(gaps.length, 'gap')}`;

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={HEIGHT} aria-hidden>
        <Path d={gaps.join('')} stroke={grey} strokeDasharray="2 5" fill="none" />
        <Path d={line.join('')} stroke={ink} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" fill="none" />
      </Svg>
      <Hint>{caption}</Hint>
    </View>
  );
}
