import type { TFunction } from 'i18next';
import type { Formatter } from './formatter';

/** What it takes to put facts into the user's words and formats. */
export interface Wording {
  t: TFunction;
  format: Formatter;
}
