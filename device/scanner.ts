import type { ComponentType } from 'react';
import type { Access } from '@/device/access';

export interface ScanEvent {
  type: string;
  data: string;
  raw?: string | null;
}

export interface ViewfinderProps {
  torch: boolean;
  /** Fires again and again while a code is in view. */
  onScan(event: ScanEvent): void;
  onError(message: string): void;
}

export interface Scanner {
  access: Access;
  Viewfinder: ComponentType<ViewfinderProps>;
}
