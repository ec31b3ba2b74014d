// What checks have found. Memory decides what screens show; the database only carries a failure to the next launch.

import type { Failure } from '@/proof/failure';
import type { Pass, Store } from '@/store/store';
import type { VerifyState } from '@/types/record';

export async function noteFailure(store: Store, tableId: string, failure: Failure): Promise<void> {
  store.passes.delete(tableId);
  store.failures.set(tableId, { ...failure });
  await remember(store, tableId, 'failed', JSON.stringify(failure));
}

/** For a pass over the whole table, the only thing that lifts a failure. */
export async function notePass(store: Store, tableId: string, pass: Pass): Promise<void> {
  store.passes.set(tableId, pass);
  store.failures.delete(tableId);
  await remember(store, tableId, 'verified', null);
}

async function remember(store: Store, tableId: string, state: VerifyState, failure: string | null): Promise<void> {
  // A full disk must not hide a result. What is not remembered is found again by the next launch's check.
  await store.db
    .run('UPDATE tables SET verify_state = ?, failure = ? WHERE id = ?', [state, failure, tableId])
    .catch(() => undefined);
  store.changes.emit('edit');
}
