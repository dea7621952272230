/** The statements that take the schema from one version to the next. */
export type Migration = readonly string[];

// Long text comes last in a row, so that the other columns are read without it.
export const VERSION_1: Migration = [
  `CREATE TABLE settings (
    id TEXT NOT NULL PRIMARY KEY,
    currency TEXT NOT NULL,
    exponent INTEGER NOT NULL,
    minBasicBalance INTEGER NOT NULL,
    startDate TEXT NOT NULL,
    pauseDays INTEGER NOT NULL,
    remindersOn INTEGER NOT NULL,
    reminderLeadDays INTEGER NOT NULL,
    language TEXT NOT NULL,
    theme TEXT NOT NULL
  )`,
  `CREATE TABLE device (
    id TEXT NOT NULL PRIMARY KEY,
    lockOn INTEGER NOT NULL,
    biometricsOn INTEGER NOT NULL,
    codeVerifier TEXT,
    wrongTries INTEGER NOT NULL,
    lastWrongTryAt INTEGER,
    lastBackupAt INTEGER,
    changedSince INTEGER,
    nudgeDismissedAt INTEGER
  )`,
  `CREATE TABLE rules (
    id TEXT NOT NULL PRIMARY KEY,
    kind TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    text TEXT NOT NULL
  )`,
  `CREATE TABLE planLines (
    id TEXT NOT NULL PRIMARY KEY,
    kind TEXT NOT NULL,
    amount INTEGER NOT NULL,
    position INTEGER NOT NULL,
    label TEXT NOT NULL
  )`,
  `CREATE TABLE debts (
    id TEXT NOT NULL PRIMARY KEY,
    creditor TEXT NOT NULL,
    receivedDate TEXT,
    dueDate TEXT,
    originalAmount INTEGER,
    confirmedBalance INTEGER,
    disputedAmount INTEGER NOT NULL,
    desiredMinPayment INTEGER,
    reviewFlags TEXT NOT NULL,
    repeat TEXT NOT NULL,
    collector TEXT NOT NULL,
    reference TEXT NOT NULL,
    priority INTEGER NOT NULL,
    respondBy TEXT,
    settled INTEGER NOT NULL,
    pausedUntil TEXT,
    dueDayOfMonth INTEGER,
    balanceRevision INTEGER NOT NULL,
    balanceTypedOn TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    notes TEXT NOT NULL
  )`,
  `CREATE TABLE contacts (
    id TEXT NOT NULL PRIMARY KEY,
    debtId TEXT NOT NULL REFERENCES debts (id) ON DELETE CASCADE,
    at INTEGER NOT NULL,
    channel TEXT NOT NULL,
    amountMentioned INTEGER,
    tone TEXT NOT NULL,
    pressure INTEGER NOT NULL,
    person TEXT NOT NULL,
    personFolded TEXT NOT NULL,
    confirmedResponse TEXT NOT NULL,
    confirmedResponseFolded TEXT NOT NULL
  )`,
  `CREATE TABLE evidence (
    id TEXT NOT NULL PRIMARY KEY,
    debtId TEXT NOT NULL REFERENCES debts (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    photoPath TEXT,
    createdAt INTEGER NOT NULL,
    title TEXT NOT NULL,
    titleFolded TEXT NOT NULL,
    body TEXT NOT NULL,
    bodyFolded TEXT NOT NULL
  )`,
  `CREATE TABLE decisions (
    id TEXT NOT NULL PRIMARY KEY,
    debtId TEXT NOT NULL REFERENCES debts (id) ON DELETE CASCADE,
    currency TEXT NOT NULL,
    exponent INTEGER NOT NULL,
    proposedAmount INTEGER NOT NULL,
    source TEXT NOT NULL,
    availableFunds INTEGER,
    outcome TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    ruleHits TEXT NOT NULL,
    checks TEXT NOT NULL
  )`,
  `CREATE TABLE payments (
    id TEXT NOT NULL PRIMARY KEY,
    debtId TEXT NOT NULL REFERENCES debts (id) ON DELETE CASCADE,
    amount INTEGER NOT NULL,
    applied INTEGER NOT NULL,
    disputedApplied INTEGER NOT NULL,
    lowersBalance INTEGER NOT NULL,
    balanceRevision INTEGER NOT NULL,
    paidOn TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    note TEXT NOT NULL
  )`,
  `CREATE TABLE balanceChanges (
    id TEXT NOT NULL PRIMARY KEY,
    debtId TEXT NOT NULL REFERENCES debts (id) ON DELETE CASCADE,
    oldBalance INTEGER,
    newBalance INTEGER,
    createdAt INTEGER NOT NULL
  )`,
  `CREATE TABLE reminders (
    id TEXT NOT NULL PRIMARY KEY,
    debtId TEXT NOT NULL REFERENCES debts (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    fireAt INTEGER NOT NULL
  )`,
  `CREATE TABLE drafts (
    id TEXT NOT NULL PRIMARY KEY,
    debtId TEXT REFERENCES debts (id) ON DELETE CASCADE,
    fields TEXT NOT NULL
  )`,
  'CREATE INDEX contactsByDebt ON contacts (debtId)',
  'CREATE INDEX evidenceByDebt ON evidence (debtId)',
  'CREATE INDEX decisionsByDebt ON decisions (debtId)',
  'CREATE INDEX paymentsByDebt ON payments (debtId)',
  'CREATE INDEX balanceChangesByDebt ON balanceChanges (debtId)',
  'CREATE INDEX remindersByDebt ON reminders (debtId)',
  'CREATE INDEX draftsByDebt ON drafts (debtId)',
  'CREATE INDEX paymentsByDay ON payments (paidOn, amount)',
];
