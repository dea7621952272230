import { isPdf, type Evidence } from '../records';
import { partsOf, type Day } from '../time/days';
import type { Wording } from '../wording';

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;

/** The same in every language, as it is in the names of shared files. */
export const codeOf = ({ number }: Evidence): string => `E${number}`;

export const labelOf = (evidence: Evidence): string =>
  `${codeOf(evidence)} ${evidence.title}`;

/** In the app's language, as it is written inside a sentence. */
export const monthName = (day: Day, { t }: Wording): string =>
  t(`evidence.month.${MONTHS[partsOf(day)[1]]}`);

/** The title of an item whose own is left blank. */
export function suggestedTitle(
  { type, datedOn }: Pick<Evidence, 'type' | 'datedOn'>,
  wording: Wording,
): string {
  const month = monthName(datedOn, wording);
  return wording.t(`evidence.suggested.${type}`, { month });
}

/** Empty with no files. A PDF may hold any number of pages, so it is never counted as one. */
export function filesText(names: readonly string[], { t }: Wording): string {
  const count = names.length;
  if (!names.some(isPdf)) {
    return count > 0 ? t('evidence.pages', { count }) : '';
  }
  return count === 1 ? t('evidence.pdf') : t('evidence.files', { count });
}

/** `position` counts from 0. Every image is shared as a JPEG. */
export function sharedName(
  evidence: Evidence,
  name: string,
  position: number,
): string {
  const extension = isPdf(name) ? 'pdf' : 'jpg';
  return `${codeOf(evidence)}-${evidence.datedOn}-page-${position + 1}.${extension}`;
}
