import type { NdefRecord, NfcTech, TagEvent } from 'react-native-nfc-manager';
import type { NfcLibrary } from '@/device/adapters/nfc';
import { sleep } from '@/utils/pace';
import { encodeUtf8 } from '@/utils/text';

class NfcErrorBase extends Error {}
class UserCancel extends NfcErrorBase {}
class Timeout extends NfcErrorBase {}
class ZeroLengthMessage extends NfcErrorBase {}

interface Request {
  technologies: NfcTech[];
  resolve(technology: NfcTech | null): void;
  reject(error: Error): void;
}

export function textTag(text: string): TagEvent {
  const ndefMessage: NdefRecord[] = text ? [{ tnf: 1, type: [84], payload: [2, ...encodeUtf8(`en${text}`)] }] : [];
  return { id: '04A1B2C3D4E580', techTypes: ['android.nfc.tech.NfcA', 'android.nfc.tech.Ndef'], ndefMessage };
}

/** react-native-nfc-manager, with the ways in which its two platforms differ. */
export class FakeNfc implements NfcLibrary {
  readonly NfcTech = { Ndef: 'Ndef', NfcA: 'NfcA', NfcB: 'NfcB', NfcF: 'NfcF', NfcV: 'NfcV' } as NfcLibrary['NfcTech'];
  readonly NdefStatus: NfcLibrary['NdefStatus'] = { NotSupported: 1 };
  readonly NfcError = { NfcErrorBase, UserCancel, Timeout, ZeroLengthMessage };
  hasHardware = true;
  isOn = true;
  isListening = false;
  request: Request | undefined;
  private held: { tag: TagEvent; isPulledAway: boolean } | undefined;

  readonly default: NfcLibrary['default'] = {
    isSupported: async () => this.hasHardware,
    isEnabled: async () => this.isOn,
    start: async () => {
      if (!this.hasHardware) throw new NfcErrorBase('no nfc support');
    },
    requestTechnology: async (technologies) => {
      await sleep(10);
      this.isListening = true;
      return new Promise(
        (resolve, reject) => (this.request = { technologies: [technologies].flat(), resolve, reject }),
      );
    },
    cancelTechnologyRequest: async () => {
      this.request?.reject(new UserCancel());
      this.request = undefined;
      // Android stops listening a second later, even if a newer request has begun.
      if (this.platform === 'android' && this.isListening) await sleep(1000);
      this.isListening = false;
    },
    // It hides read errors: a tag that was pulled away looks blank.
    getTag: async ({ readNdef = true } = {}) => {
      if (!this.held) return null;
      const { tag, isPulledAway } = this.held;
      return readNdef && !isPulledAway ? tag : { ...tag, ndefMessage: undefined };
    },
    ndefHandler: {
      getNdefStatus: async () => ({ status: this.reach().ndefMessage ? 2 : 1, capacity: 137 }),
      getNdefMessage: async () => {
        if (this.platform === 'ios' && !this.reach().ndefMessage?.length) throw new ZeroLengthMessage();
        return { ndefMessage: this.reach().ndefMessage };
      },
    },
  };

  constructor(private readonly platform: 'android' | 'ios' = 'android') {}

  tap(tag: TagEvent, isPulledAway = false): void {
    if (!this.request || !this.isListening) return;
    const { technologies, resolve } = this.request;
    this.held = { tag, isPulledAway };
    this.request = undefined;
    const fits = (technology: NfcTech): boolean =>
      this.platform === 'ios' || (tag.techTypes ?? []).includes(`android.nfc.tech.${technology}`);
    resolve(technologies.find(fits) ?? null);
  }

  private reach(): TagEvent {
    if (!this.held || this.held.isPulledAway) throw new NfcErrorBase('Tag was lost.');
    return this.held.tag;
  }
}
