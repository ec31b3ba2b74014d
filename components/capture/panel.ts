import type { Cell } from '@/types/value';

/** A view that captures one value, from the moment it appears until it is taken away. */
export interface PanelProps {
  onCaptured(cell: Cell): void;
  onCancel(): void;
  /** A label or tag that was just read is taken again only when the user says so. */
  isRepeat?(cell: Cell): boolean;
}
