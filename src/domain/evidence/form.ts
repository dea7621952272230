import { array, object, string, type ObjectSchema } from 'yup';
import { LIMITS } from '../records/limits';
import { EVIDENCE_TYPES, type Evidence } from '../records';
import type { Wording } from '../wording';
import { choice, text } from '../forms/fields';

export interface EvidenceDetails extends Pick<
  Evidence,
  'type' | 'title' | 'body'
> {
  files: string[];
}

export const BLANK_EVIDENCE: EvidenceDetails = {
  type: 'other',
  title: '',
  body: '',
  files: [],
};

export function evidenceSchema(
  wording: Wording,
): ObjectSchema<EvidenceDetails> {
  return object({
    type: choice(EVIDENCE_TYPES),
    title: text(wording, LIMITS.title).required(
      wording.t('evidence.titleRequired'),
    ),
    body: text(wording, LIMITS.evidenceText),
    files: array(string().defined()).defined(),
  });
}
