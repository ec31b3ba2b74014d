import { configureGlobal } from 'fast-check';
import { afterEach, vi } from 'vitest';

configureGlobal({ seed: Number(process.env.SEED ?? 20270107) });

afterEach(() => vi.useRealTimers());
