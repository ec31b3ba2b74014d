/** A request that the app's rules turn down. Its message is written for the user. */
export class Refusal extends Error {}

export class Cancelled extends Error {
  constructor() {
    super('Cancelled.');
  }
}

export function stopIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Cancelled();
}

export const STORAGE_FULL = 'The phone’s storage is full. Free some space and try again.';

// SQLite, Android, iOS and browsers each word it their own way, and none gives a usable code.
const DISK_FULL = /disk is full|ENOSPC|no space left|enough space|out of space|quota/i;

export function messageOf(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  if (error instanceof Refusal) return message;
  if (DISK_FULL.test(message)) return STORAGE_FULL;
  return message || 'Something went wrong. Try again.';
}

export type FieldErrors = Record<string, string | undefined>;

/** Gives what `read` gives, or files its Refusal under the field's name and gives undefined. */
export function collectRefusal<Result>(errors: FieldErrors, field: string, read: () => Result): Result | undefined {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    errors[field] = error.message;
    return undefined;
  }
}

export function hasErrors(errors: FieldErrors): boolean {
  return Object.values(errors).some(Boolean);
}
