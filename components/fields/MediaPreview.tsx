import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/kit/Buttons';
import { Notice } from '@/components/kit/Notice';
import { Words } from '@/components/kit/Words';
import { useDevice } from '@/contexts/device';
import { useAction } from '@/hooks/useAction';
import type { MediaType } from '@/types/column';

interface MediaPreviewProps {
  type: MediaType;
  path: string;
  label: string;
  fileName?: string;
}

export function MediaPreview({ type, path, label, fileName }: MediaPreviewProps): ReactNode {
  const { files } = useDevice();
  const { data: uri, isError } = useQuery({ queryKey: ['uri', path], queryFn: () => files.uriOf(path) });
  if (isError) return <Notice isProblem text="The file is missing." />;
  if (type === 'file') return <Words size="large">{fileName ?? 'A file'}</Words>;
  if (!uri) return null;
  return type === 'photo' ? <Photo key={uri} uri={uri} label={label} /> : <Playback key={uri} uri={uri} />;
}

function Photo({ uri, label }: { uri: string; label: string }): ReactNode {
  const [hasFailed, setFailed] = useState(false);
  if (hasFailed) return <Notice text="This file can’t be shown as a picture." />;
  // No cache: what is shown must be the file as it is now.
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      cachePolicy="none"
      contentFit="contain"
      contentPosition="left"
      onError={() => setFailed(true)}
      style={styles.photo}
    />
  );
}

function Playback({ uri }: { uri: string }): ReactNode {
  const player = useDevice().sound.usePlayer(uri);
  const { run, problem } = useAction();
  return (
    <>
      {player.isPlaying ? (
        <Button icon="stop" label="Stop playing" onPress={player.pause} />
      ) : (
        <Button icon="play-arrow" label="Play" onPress={() => run(player.play)} />
      )}
      <Notice isProblem text={problem} />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: 200 },
});
