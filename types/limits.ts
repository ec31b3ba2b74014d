export const MIB = 2 ** 20;

export const LIMITS = {
  databaseName: 60,
  tableName: 60,
  workflowName: 60,
  columnName: 40,
  columns: 200,
  textLength: 20_000,
  fileBytes: 200 * MIB,
} as const;
