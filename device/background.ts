/** Keeps ingestion alive: under a foreground service on Android, with the screen awake on iOS. */
export interface Background {
  continuesWhenHidden: boolean;
  /** Call while the app is visible and Bluetooth is allowed. */
  hold(): Promise<void>;
  release(): Promise<void>;
}
