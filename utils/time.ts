import { lightFormat } from 'date-fns/lightFormat';

export function nowIso(): string {
  return new Date().toISOString();
}

/** A stored time in the phone's zone. Text that is no time is returned as it is. */
export function localTime(iso: string): string {
  const date = new Date(iso);
  return Number.isNaN(date.getTime()) ? iso : lightFormat(date, 'yyyy-MM-dd HH:mm:ss');
}

/** The present moment, for a file's name. */
export function fileTime(): string {
  return lightFormat(new Date(), 'yyyy-MM-dd HHmmss');
}

export function formatDuration(ms: number): string {
  const seconds = Math.max(0, Math.round(ms / 1000));
  if (seconds < 120) return `${seconds} s`;
  const minutes = Math.floor(seconds / 60);
  return minutes < 120 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
