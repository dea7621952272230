/** What a column can hold. `asOf` is the day of the balance. */
export const FIELD_TYPES = {
  creditor: 'text',
  confirmedBalance: 'amount',
  asOf: 'date',
  desiredMinPayment: 'amount',
  originalAmount: 'amount',
  disputedAmount: 'amount',
  totalPaid: 'amount',
  dueDate: 'date',
  receivedDate: 'date',
  respondBy: 'date',
  pausedUntil: 'date',
  settledOn: 'date',
  agreedAmount: 'amount',
  agreedLeft: 'amount',
  collector: 'text',
  reference: 'text',
  phone: 'text',
  notes: 'text',
  currency: 'text',
} as const;
export type Field = keyof typeof FIELD_TYPES;
export const FIELDS = Object.keys(FIELD_TYPES) as Field[];

export const ONLY_IN_OWN_EXPORT: readonly Field[] = [
  'pausedUntil',
  'settledOn',
  'agreedAmount',
  'agreedLeft',
];

/** The column, counted from 0, that each field is read from. */
export type Columns = Partial<Record<Field, number>>;

export const fieldAt = (columns: Columns, column: number): Field | undefined =>
  FIELDS.find(field => columns[field] === column);

/** With these two, a missing balance is the original amount less what was paid. */
export const hasTotalAndPaid = (columns: Columns): boolean =>
  columns.originalAmount !== undefined && columns.totalPaid !== undefined;

/** Gives a column to `field`, or to nothing. A field has one column, and a column one field. */
export function withColumn(
  columns: Columns,
  at: number,
  field?: Field,
): Columns {
  const others = Object.entries(columns).filter(([, column]) => column !== at);
  return { ...Object.fromEntries(others), ...(field && { [field]: at }) };
}
