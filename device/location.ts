import type { Access } from '@/device/access';

export interface Fix {
  lat: number;
  lon: number;
  accuracyM: number | null;
  timestamp: number;
  mocked: boolean;
}

export interface Locator {
  access: Access;
  isApproximate(): Promise<boolean>;
  /** Reports fixes, cached ones too, until the returned function is called. */
  watch(onFix: (fix: Fix) => void, onError: (error: unknown) => void): () => void;
}
