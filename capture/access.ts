import type { Access, AccessState, Capability } from '@/device/access';

const NAMES: Record<Capability, { name: string; hardware: string; subject: string }> = {
  bluetooth: { name: 'Bluetooth', hardware: 'Bluetooth Low Energy', subject: 'Bluetooth' },
  camera: { name: 'the camera', hardware: 'camera', subject: 'The camera' },
  microphone: { name: 'the microphone', hardware: 'microphone', subject: 'The microphone' },
  location: { name: 'your location', hardware: 'location service', subject: 'Location' },
  nfc: { name: 'NFC', hardware: 'NFC', subject: 'NFC' },
};

/** Why a capability can't be used, or null when it can be, or can be asked for. */
export function explainAccess(capability: Capability, state: AccessState): string | null {
  const { name, hardware, subject } = NAMES[capability];
  switch (state) {
    case 'notAsked':
    case 'granted':
      return null;
    case 'denied':
      return `Sealbook was not allowed to use ${name}.`;
    case 'deniedForGood':
      return `Sealbook may not use ${name} until you allow it in the phone’s settings.`;
    case 'switchedOff':
      return `${subject} is switched off on this phone.`;
    case 'noHardware':
      return `This phone has no ${hardware}.`;
    case 'locationOff':
      return 'This version of Android finds Bluetooth devices only while location is switched on.';
  }
}

/** The state at the moment of use, when the system may ask. One who has said no is asked again only on request. */
export async function askForAccess(access: Access, again = false): Promise<AccessState> {
  const state = await access.read();
  return state === 'notAsked' || (again && state === 'denied') ? access.request() : state;
}
