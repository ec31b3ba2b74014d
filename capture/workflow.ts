import { fromPreset } from '@/capture/presets';
import { type Column, type ColumnType, isMediaType } from '@/types/column';
import type { Entries } from '@/types/value';
import type { Method, Step, Workflow } from '@/types/workflow';

export const METHOD_NAMES: Record<Method, string> = {
  manual: 'By hand',
  scan: 'Scan',
  nfc: 'NFC tag',
  photo: 'Photo',
  audio: 'Recording',
  location: 'Location fix',
  'ble-latest': 'Latest sensor reading',
};

/** The methods that can fill each type of column. The first is the usual one. */
const METHODS_BY_TYPE: Record<ColumnType, [Method, ...Method[]]> = {
  text: ['manual', 'scan', 'nfc', 'ble-latest'],
  integer: ['manual', 'ble-latest'],
  decimal: ['manual', 'ble-latest'],
  boolean: ['manual', 'ble-latest'],
  datetime: ['manual'],
  barcode: ['scan', 'manual'],
  nfc: ['nfc', 'manual'],
  photo: ['photo', 'manual'],
  audio: ['audio', 'manual'],
  file: ['manual'],
  location: ['location', 'manual'],
};

export interface RunStep extends Step {
  column: Column;
}

export function methodsFor(type: ColumnType, hasNfc: boolean): Method[] {
  return METHODS_BY_TYPE[type].filter((method) => hasNfc || method !== 'nfc');
}

export function usualStep(column: Column): Step {
  return { columnId: column.id, method: METHODS_BY_TYPE[column.type][0], default: null, mappingId: null };
}

/** A workflow's steps, less or mended where the table has changed since it was made. */
export function stepsOf(workflow: Workflow, columns: Column[], hasNfc = true): RunStep[] {
  return workflow.steps.flatMap((step) => {
    const column = columns.find(({ id }) => id === step.columnId);
    if (!column) return [];
    const method = methodsFor(column.type, hasNfc).includes(step.method) ? step.method : 'manual';
    return { ...step, method, default: isMediaType(column.type) ? null : step.default, column };
  });
}

/** The steps of a run: the workflow's own, then any required column that it misses. */
export function planRun(workflow: Workflow, columns: Column[]): RunStep[] {
  const steps = stepsOf(workflow, columns);
  const missed = columns.filter(({ id, required }) => required && !steps.some((step) => step.columnId === id));
  return [...steps, ...missed.map((column) => ({ ...usualStep(column), column }))];
}

export function defaultsOf(steps: RunStep[]): Entries {
  return Object.fromEntries(steps.map((step) => [step.columnId, fromPreset(step.column, step.default)]));
}

/** The steps that a repeat passes over, since their sticky values are kept. One step is always left to do. */
export function keptSteps(steps: RunStep[], entries: Entries): RunStep[] {
  const kept = steps.filter(({ column }) => column.sticky && entries[column.id]);
  return kept.length < steps.length ? kept : [];
}
