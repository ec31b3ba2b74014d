export type Haptic = 'press' | 'success' | 'error';

export interface System {
  version: string;
  decimalMark: '.' | ',';
  haptic(kind: Haptic): void;
  /** Opens the share sheet. Whether the file went anywhere can't be known. */
  share(file: { uri: string; name: string; mime: string }): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Takes over Android's back button until the returned function is called. */
  onBackButton(listener: () => void): () => void;
  onVisibilityChange(listener: (isVisible: boolean) => void): () => void;
}
