import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { type FeedSource, type FeedStatus, openFeed, sourceKey } from '@/ble/feed';
import type { Packet } from '@/ble/packet';
import { useServices } from '@/contexts/services';
import { useTick } from '@/hooks/useTick';

/** A characteristic's newest packet. It connects if need be and makes no records. */
export function useFeed(source: FeedSource, mayConnect: boolean): { packet?: Packet; status: FeedStatus } {
  const { pool } = useServices().ingestion;
  const [status, setStatus] = useState<FeedStatus>({ state: 'connecting' });
  const isWanted = useIsFocused() && mayConnect;
  const settings = JSON.stringify(source);
  useTick();
  useEffect(() => {
    if (isWanted) return openFeed(pool, JSON.parse(settings) as FeedSource, { onStatus: setStatus });
  }, [pool, settings, isWanted]);
  return { packet: pool.newest.get(sourceKey(source)), status };
}
