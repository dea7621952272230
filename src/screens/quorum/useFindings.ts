import { useWatch, type Control } from 'react-hook-form';
import { readProposal, type QuorumValues } from '@/domain/quorum/form';
import {
  findingsOf,
  type Findings,
  type Proposal,
} from '@/domain/quorum/quorum';
import type { Debt } from '@/domain/records';
import { useAppSelector, useSettings, useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectHistory, selectRules } from '@/store/selectors';

export type QuorumControl = Control<QuorumValues, unknown, Proposal>;

/** Follows each keystroke. Undefined until there is a debt whose history has been read. */
export function useFindings(
  control: QuorumControl,
  debt: Debt | undefined,
): Findings | undefined {
  const { format } = useWording();
  const settings = useSettings();
  const today = useToday();
  const rules = useAppSelector(selectRules);
  const history = useAppSelector(state => selectHistory(state, debt?.id));
  const typed = readProposal(useWatch({ control }) as QuorumValues, format);
  return (
    debt &&
    history &&
    findingsOf(typed, { debt, history, rules, settings, today })
  );
}
