export const AMOUNT_FIELDS = [
  'confirmedBalance',
  'desiredMinPayment',
  'originalAmount',
  'disputedAmount',
] as const;

export const DATE_FIELDS = [
  'dueDate',
  'receivedDate',
  'respondBy',
  'pausedUntil',
] as const;

/** What a column can hold. Only our own export has `pausedUntil`. */
export const FIELDS = [
  'creditor',
  ...AMOUNT_FIELDS,
  ...DATE_FIELDS,
  'collector',
  'reference',
  'notes',
  'currency',
] as const;
export type Field = (typeof FIELDS)[number];

/** The column, counted from 0, that each field is read from. */
export type Columns = Partial<Record<Field, number>>;

export function isAmong(fields: readonly Field[], field: Field): boolean {
  return fields.includes(field);
}

export function fieldAt(columns: Columns, column: number): Field | undefined {
  return FIELDS.find(field => columns[field] === column);
}

/** Gives a column to `field`, or to nothing. A field has one column, and a column one field. */
export function withColumn(
  columns: Columns,
  column: number,
  field: Field | null,
): Columns {
  const others = Object.entries(columns).filter(([, at]) => at !== column);
  return { ...Object.fromEntries(others), ...(field && { [field]: column }) };
}
