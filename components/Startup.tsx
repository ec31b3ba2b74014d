import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Trouble } from '@/components/Trouble';
import { useDevice } from '@/contexts/device';
import { PaletteContext } from '@/contexts/palette';
import { ServicesContext, resumeServices, useServices } from '@/contexts/services';
import { refreshOnChange, STORED } from '@/hooks/useStored';
import { readFlag } from '@/store/flags';
import { DARK, FONT, LIGHT } from '@/utils/theme';

/** Opens the store and loads the font behind the splash screen. */
export function Startup({ children }: PropsWithChildren): ReactNode {
  const device = useDevice();
  const [hasFont, fontError] = useFonts({ [FONT]: PublicSans_400Regular });
  const services = useQuery({ queryKey: ['services'], queryFn: () => resumeServices(device), staleTime: Infinity });
  const isSettled = (hasFont || fontError !== null) && !services.isPending;
  useEffect(() => {
    if (isSettled) hideSplash();
  }, [isSettled]);

  if (!isSettled) return null;
  if (!services.data) {
    const advice = 'Nothing was changed. Make sure that there is free storage and that Sealbook is open only once.';
    return (
      <Trouble title="The database won’t open" advice={advice} error={services.error} onRetry={services.refetch} />
    );
  }
  return (
    <ServicesContext value={services.data}>
      <Themed>{children}</Themed>
    </ServicesContext>
  );
}

function Themed({ children }: PropsWithChildren): ReactNode {
  const { store } = useServices();
  const client = useQueryClient();
  const inverted = useQuery({ queryKey: [STORED, 'inverted'], queryFn: () => readFlag(store, 'inverted') });
  const palette = inverted.data ? LIGHT : DARK;
  useEffect(() => refreshOnChange(store, client), [store, client]);
  useEffect(() => void setBackgroundColorAsync(palette.ground), [palette]);
  return (
    <PaletteContext value={palette}>
      <StatusBar style={inverted.data ? 'dark' : 'light'} />
      {inverted.isFetched && children}
    </PaletteContext>
  );
}
