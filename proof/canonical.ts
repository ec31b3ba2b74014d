import canonicalize from 'canonicalize';
import { isObject } from '@/utils/json';

/** RFC 8785 canonical JSON. Throws for a value that has none. */
export function canonicalJson(value: object): string {
  return isInCanonicalOrder(value) ? JSON.stringify(value) : (canonicalize(value) as string);
}

// RFC 8785 is JSON.stringify with sorted keys. Sealbook stores and exports values sorted, so
// nearly all that it verifies can be left to the engine, which is several times faster.
function isInCanonicalOrder(value: unknown): boolean {
  if (typeof value === 'string') return value.isWellFormed();
  if (typeof value === 'number') return Number.isFinite(value);
  if (typeof value !== 'object' || value === null) return true;
  if (Array.isArray(value)) return value.every(isInCanonicalOrder);
  let previous = '';
  for (const key in value) {
    if (key < previous || !key.isWellFormed() || !isInCanonicalOrder(value[key as keyof object])) return false;
    previous = key;
  }
  return true;
}

/** A copy that is ready to be signed: in canonical order, and with half a surrogate pair as U+FFFD. */
export function signable<Data>(data: Data): Data {
  if (typeof data === 'string') return data.toWellFormed() as Data;
  if (Array.isArray(data)) return data.map(signable) as Data;
  if (!isObject(data)) return data;
  const keys = Object.keys(data).filter((key) => data[key] !== undefined);
  return Object.fromEntries(keys.sort().map((key) => [key, signable(data[key])])) as Data;
}
