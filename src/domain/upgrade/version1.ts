// What version 1 stored. It is released, so nothing here may change.

export const BACKUP_TABLES_1 = [
  'settings',
  'rules',
  'planLines',
  'debts',
  'contacts',
  'evidence',
  'decisions',
  'payments',
  'balanceChanges',
] as const;

/** Columns whose 0 or 1 is a boolean. */
export const FLAG_COLUMNS_1 = [
  'remindersOn',
  'lockOn',
  'biometricsOn',
  'enabled',
  'priority',
  'settled',
  'lowersBalance',
];

export const JSON_COLUMNS_1 = ['reviewFlags', 'ruleHits', 'checks', 'fields'];
