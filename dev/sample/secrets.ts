// For tests. The app knows none of them.
export const PIN = '482916';
export const OTHER_PIN = '007351';
/** The backups in test/released open with this, so it must not change. */
export const CODE = '7K0M-Q1XD-94RT-B2WH-ZC5N-E8VA';
export const OTHER_CODE = 'G3YP-60SJ-FD1K-W7A9-MR4C-X2TB';
