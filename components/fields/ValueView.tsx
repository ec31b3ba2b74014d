import type { ReactNode } from 'react';
import { MediaPreview } from '@/components/fields/MediaPreview';
import { Button } from '@/components/kit/Buttons';
import { Notice } from '@/components/kit/Notice';
import { Words } from '@/components/kit/Words';
import { useServices } from '@/contexts/services';
import { useAction } from '@/hooks/useAction';
import { useShare } from '@/hooks/useShare';
import { useSnapshot } from '@/hooks/useStored';
import { mediaPaths } from '@/store/media';
import { copyOutgoing } from '@/store/outbox';
import { type Column, isMediaType, type MediaType } from '@/types/column';
import type { SealedRecord } from '@/types/record';
import { fileNameOf, mimeOf, originOf, valueText } from '@/utils/values';

interface ValueViewProps {
  record: SealedRecord;
  column: Column;
}

export function ValueView({ record, column }: ValueViewProps): ReactNode {
  const text = valueText(column.type, record.values[column.id]);
  if (text && isMediaType(column.type))
    return <StoredMedia record={record} column={column} type={column.type} sha256={text} />;
  return (
    <Words size="large" tone={text ? 'ink' : 'grey'} selectable>
      {text || 'Empty'}
    </Words>
  );
}

function StoredMedia({
  record,
  column,
  type,
  sha256,
}: ValueViewProps & { type: MediaType; sha256: string }): ReactNode {
  const { store } = useServices();
  const { data: paths, isPending } = useSnapshot([sha256], () => mediaPaths(store, record.tableId, sha256));
  const share = useShare();
  const { run, problem } = useAction();
  const path = paths?.[0];
  if (!path) return isPending ? null : <Notice isProblem text="The file is missing." />;
  const origin = originOf(record.values, column.id);
  const fileName = fileNameOf(origin);
  const send = async (): Promise<void> =>
    share(await copyOutgoing(store, path, fileName ?? `${column.name} ${record.seq}`, mimeOf(origin)));
  return (
    <>
      <MediaPreview type={type} path={path} label={column.name} fileName={fileName} />
      <Button icon="ios-share" label="Open or share" onPress={() => run(send)} />
      <Notice isProblem text={problem} />
    </>
  );
}
