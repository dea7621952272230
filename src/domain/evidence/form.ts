import { array, object, string, type ObjectSchema } from 'yup';
import { LIMITS } from '../records/limits';
import { EVIDENCE_TYPES, type Evidence } from '../records';
import type { Day } from '../time/days';
import type { Wording } from '../wording';
import { choice, requiredDay, text } from '../forms/fields';
import { suggestedTitle } from './words';

/** In the form, a blank title stands for the suggested one. */
export interface EvidenceDetails extends Pick<
  Evidence,
  'type' | 'datedOn' | 'title' | 'body'
> {
  files: string[];
}

/** What another entry already tells about its evidence. */
export type EvidenceStart = Partial<
  Pick<Evidence, 'type' | 'datedOn' | 'title'>
>;

export const blankEvidence = (today: Day): EvidenceDetails => ({
  type: 'letter',
  datedOn: today,
  title: '',
  body: '',
  files: [],
});

/** A title that was only suggested goes on following the type and date. */
export function evidenceValues(
  evidence: Evidence,
  files: string[],
  wording: Wording,
): EvidenceDetails {
  const { type, datedOn, title, body } = evidence;
  const typed = title === suggestedTitle(evidence, wording) ? '' : title;
  return { type, datedOn, title: typed, body, files };
}

export const titled = (
  details: EvidenceDetails,
  wording: Wording,
): EvidenceDetails => ({
  ...details,
  title: details.title || suggestedTitle(details, wording),
});

export function evidenceSchema(
  wording: Wording,
): ObjectSchema<EvidenceDetails> {
  return object({
    type: choice(EVIDENCE_TYPES),
    datedOn: requiredDay(wording),
    title: text(wording, LIMITS.title),
    body: text(wording, LIMITS.evidenceText),
    files: array(string().defined()).defined(),
  });
}
