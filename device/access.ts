export type Capability = 'bluetooth' | 'camera' | 'microphone' | 'location' | 'nfc';

export const ACCESS_STATES = ['notAsked', 'granted', 'denied', 'deniedForGood', 'switchedOff', 'noHardware'] as const;

/** `locationOff` is Bluetooth's alone: before Android 12, a scan needs location to be switched on. */
export type AccessState = (typeof ACCESS_STATES)[number] | 'locationOff';

/** Whether a capability can be used now. */
export interface Access {
  capability: Capability;
  /** Never shows a system prompt. */
  read(): Promise<AccessState>;
  request(): Promise<AccessState>;
  /** Opens the system page on which the user can change this state. */
  openSettings(state: AccessState): Promise<void>;
}
