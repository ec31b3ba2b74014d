import type * as Nfc from 'react-native-nfc-manager';
import type { AccessState } from '@/device/access';
import { openSettings, type Phone } from '@/device/adapters/permissions';
import type { TagReader, TagResult } from '@/device/nfc';
import { sleep } from '@/utils/pace';

type Manager = typeof Nfc.default;

export interface NfcLibrary {
  default: Pick<
    Manager,
    'isSupported' | 'start' | 'isEnabled' | 'requestTechnology' | 'getTag' | 'cancelTechnologyRequest'
  > & {
    ndefHandler: Pick<Manager['ndefHandler'], 'getNdefStatus' | 'getNdefMessage'>;
  };
  NfcTech: Pick<typeof Nfc.NfcTech, 'Ndef' | 'NfcA' | 'NfcB' | 'NfcF' | 'NfcV'>;
  NdefStatus: Pick<typeof Nfc.NdefStatus, 'NotSupported'>;
  NfcError: Pick<typeof Nfc.NfcError, 'NfcErrorBase' | 'UserCancel' | 'Timeout' | 'ZeroLengthMessage'>;
}

const LOST: TagResult = { ended: 'lost' };
const CANCELLED: TagResult = { ended: 'cancelled' };
const CANCEL_TRIES = 5;
const CANCEL_PAUSE_MS = 200;

/** Takes a loader, since importing the library throws where its native module is missing. */
export function nfcReader(load: () => Promise<NfcLibrary>, phone: Phone): TagReader {
  let started: NfcLibrary | undefined;
  // Android stops listening a second after a cancel, even for a newer request, so each waits for the last release.
  let released: Promise<unknown> = Promise.resolve();

  async function start(): Promise<NfcLibrary | undefined> {
    if (started) return started;
    const library = await load().catch(() => undefined);
    if (!(await library?.default.isSupported())) return undefined;
    await library?.default.start();
    return (started = library);
  }

  async function readState(): Promise<AccessState> {
    const library = await start();
    if (!library) return 'noHardware';
    return (await library.default.isEnabled()) ? 'granted' : 'switchedOff';
  }

  return {
    access: {
      capability: 'nfc',
      read: readState,
      request: readState,
      openSettings: (state) => openSettings(phone, state === 'switchedOff' ? 'NFC_SETTINGS' : undefined),
    },
    async read(signal) {
      const aborted = new Promise<TagResult>((resolve) => signal.addEventListener('abort', () => resolve(CANCELLED)));
      const library = await start();
      if (!library) throw new Error('This phone has no NFC.');
      const turn = released;
      const reading = turn.then(() => (signal.aborted ? CANCELLED : readOne(library, phone)));
      const result = Promise.race([reading, aborted]);
      released = Promise.allSettled([turn, result]).then(() => release(library, reading));
      return result;
    },
  };
}

async function readOne(library: NfcLibrary, phone: Phone): Promise<TagResult> {
  const { NfcError } = library;
  try {
    return await (phone.androidApi ? readOnAndroid(library) : readOnIos(library));
  } catch (error) {
    // These errors have no message, only a class.
    if (error instanceof NfcError.UserCancel) return CANCELLED;
    if (error instanceof NfcError.Timeout) return { ended: 'timeout' };
    if (error instanceof NfcError.NfcErrorBase) return LOST;
    throw error;
  }
}

async function readOnAndroid({ default: manager, NfcTech }: NfcLibrary): Promise<TagResult> {
  const { Ndef, NfcA, NfcB, NfcF, NfcV } = NfcTech;
  const technology = await manager.requestTechnology([Ndef, NfcA, NfcB, NfcF, NfcV], {});
  const tag = technology && (await manager.getTag());
  if (!tag) return LOST;
  if (tag.ndefMessage?.length || !tag.techTypes?.includes('android.nfc.tech.Ndef')) return { tag };
  // An NDEF tag that showed no message is blank only if it says so when it is read again.
  if (technology !== Ndef) return LOST;
  return { tag: { ...tag, ndefMessage: (await manager.ndefHandler.getNdefMessage())?.ndefMessage } };
}

// On iOS, Ndef matches every tag and getTag hides read errors, so the message is asked for separately.
async function readOnIos({ default: manager, NfcTech, NdefStatus, NfcError }: NfcLibrary): Promise<TagResult> {
  await manager.requestTechnology([NfcTech.Ndef], { alertMessage: 'Hold the top of the phone against the tag.' });
  const tag = await manager.getTag({ readNdef: false });
  if (!tag?.id) return LOST;
  if ((await manager.ndefHandler.getNdefStatus()).status === NdefStatus.NotSupported) return { tag };
  try {
    return { tag: { ...tag, ndefMessage: (await manager.ndefHandler.getNdefMessage())?.ndefMessage } };
  } catch (error) {
    if (error instanceof NfcError.ZeroLengthMessage) return { tag };
    throw error;
  }
}

/** A cancel can overtake a request that is still being set up, so it is repeated until the request has ended. */
async function release({ default: manager }: NfcLibrary, reading: Promise<unknown>): Promise<void> {
  let hasEnded = false;
  void Promise.allSettled([reading]).then(() => (hasEnded = true));
  for (let tries = 0; tries < CANCEL_TRIES; tries += 1) {
    await manager.cancelTechnologyRequest({ throwOnError: false });
    if (hasEnded) return;
    await sleep(CANCEL_PAUSE_MS);
  }
}
