import type { Cell } from '@/types/value';

/** A view that captures one value, from the moment it appears until it is taken away. */
export interface PanelProps {
  onCaptured(cell: Cell): void;
  onCancel(): void;
  /** A label that was just read. The scanner takes it again only when asked to. */
  lastLabel?: string;
}
