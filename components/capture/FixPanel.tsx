import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { accuracyText, FIX_DEADLINE_MS, fixCell, type FixSearch, searchForFix } from '@/capture/location';
import type { PanelProps } from '@/components/capture/panel';
import { Button } from '@/components/kit/Buttons';
import { Empty } from '@/components/kit/Empty';
import { Notice } from '@/components/kit/Notice';
import { useDevice } from '@/contexts/device';
import { useAccess } from '@/hooks/useAccess';
import { useElapsed } from '@/hooks/useTick';
import { formatDuration } from '@/utils/time';

const NO_FIX = 'Try again under open sky, or type the coordinates. An optional field can stay empty.';

export function FixPanel(panel: PanelProps): ReactNode {
  const [attempt, setAttempt] = useState(0);
  return <Attempt key={attempt} {...panel} onRetry={() => setAttempt(attempt + 1)} />;
}

function Attempt({ onCaptured, onCancel, onRetry }: PanelProps & { onRetry(): void }): ReactNode {
  const { locator } = useDevice();
  const { openSettings } = useAccess(locator.access);
  const { data: isApproximate } = useQuery({ queryKey: ['approximate'], queryFn: () => locator.isApproximate() });
  const [{ best, phase, problem }, setSearch] = useState<FixSearch>({ best: null, phase: 'searching' });
  const left = formatDuration(FIX_DEADLINE_MS - useElapsed());
  const onChange = useEffectEvent((search: FixSearch) => {
    if (search.phase === 'found' && search.best) onCaptured(fixCell(search.best));
    else setSearch(search);
  });
  useEffect(() => searchForFix(locator, (search) => onChange(search)), [locator]);

  const isSearching = phase === 'searching';
  const withoutFix = isSearching ? 'Looking for a fix' : 'No fix';
  const afterwards = best ? 'Time is up. Use this fix or try again.' : (problem ?? NO_FIX);
  return (
    <>
      {isApproximate && (
        <Notice text="Sealbook is allowed only your approximate location, which can be kilometres out.">
          <Button icon="open-in-new" label="Open settings" onPress={openSettings} />
        </Notice>
      )}
      {best?.mocked && <Notice isProblem text="This is a mock location, set by another app. The record will say so." />}
      <Empty
        title={best ? `Best so far: ${accuracyText(best.accuracyM)}` : withoutFix}
        hint={isSearching ? `${left} left` : afterwards}
      >
        {best && <Button icon="check" label="Use this fix" onPress={() => onCaptured(fixCell(best))} />}
        {!isSearching && <Button icon="refresh" label="Try again" onPress={onRetry} />}
        <Button icon="close" label="Cancel" onPress={onCancel} />
      </Empty>
    </>
  );
}
