import {
  blankEvidence,
  evidenceSchema,
  evidenceValues,
  titled,
  type EvidenceDetails,
  type EvidenceStart,
} from '@/domain/evidence/form';
import type { Evidence } from '@/domain/records';
import { useAppDispatch, useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { addEvidence, editEvidence } from '@/store/evidence/evidence';
import { Refusal } from '@/store/refusal';
import {
  useEntryForm,
  type EntryForm,
} from '../../components/form/useEntryForm';
import { usePages, type Pages } from './usePages';

export interface EvidenceOptions {
  debtId: string;
  /** The item to edit, and its files. */
  evidence?: Evidence;
  files?: string[];
  suggested?: EvidenceStart;
}

export interface EvidenceFormParts {
  form: EntryForm<EvidenceDetails, EvidenceDetails>;
  pages: Pages;
}

export function useEvidenceForm(
  { debtId, evidence, files = [], suggested }: EvidenceOptions,
  onSaved: (evidenceId: string) => void,
): EvidenceFormParts {
  const wording = useWording();
  const dispatch = useAppDispatch();
  const today = useToday();
  const key = { form: 'evidence', debtId, entryId: evidence?.id } as const;

  const form = useEntryForm({
    schema: evidenceSchema,
    initial: evidence
      ? evidenceValues(evidence, files, wording)
      : { ...blankEvidence(today), ...suggested },
    draft: {
      ...key,
      alsoKeep: evidence ? [] : ['type', 'datedOn', 'title'],
    },
    save,
    onSaved,
  });
  const pages = usePages(form, key);

  async function save(
    typed: EvidenceDetails,
    changed: Partial<EvidenceDetails>,
  ): Promise<string> {
    if (pages.busy) {
      throw new Refusal(({ t }) => t('evidence.onTheirWay'));
    }
    const details = titled(typed, wording);
    if (!evidence) {
      return dispatch(addEvidence(debtId, details));
    }
    const { title } = details;
    const retitled = 'title' in changed || title !== evidence.title;
    await dispatch(
      editEvidence(evidence, retitled ? { ...changed, title } : changed),
    );
    return evidence.id;
  }

  return { form, pages };
}
