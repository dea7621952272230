import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import type { Debt, ReviewField } from '@/domain/records';
import { useSettings } from '@/hooks/store';
import { useHistory } from '@/hooks/useHistory';
import { useWording } from '@/hooks/useWording';
import { Loading } from '../components/Loading';
import { CheckList, type Remedies } from './CheckList';
import { RuleWarnings } from './RuleWarnings';
import { useFindings } from './useFindings';
import type { QuorumForm } from './useQuorumForm';

function useRemedies(debtId: string, { setFocus }: QuorumForm): Remedies {
  const { t } = useWording();
  const { navigate } = useNavigation();
  return useMemo(() => {
    const type = (name: 'proposedAmount' | 'availableFunds') => ({
      label: t(`quorum.supply.${name}`),
      onPress: () => setFocus(name),
    });
    const edit = (focus: ReviewField, label: string) => ({
      label,
      onPress: () => navigate('DebtForm', { debtId, focus }),
    });
    return {
      proposedAmount: type('proposedAmount'),
      availableFunds: type('availableFunds'),
      fundsMissing: type('availableFunds'),
      balanceMissing: edit(
        'confirmedBalance',
        t('quorum.supply.balanceMissing'),
      ),
      balanceFlagged: edit(
        'confirmedBalance',
        t('quorum.supply.balanceFlagged'),
      ),
      dueMissing: edit('dueDate', t('quorum.supply.dueMissing')),
      dueFlagged: edit('dueDate', t('quorum.supply.dueFlagged')),
      contactsUnreadable: {
        label: t('quorum.supply.contactsUnreadable'),
        onPress: () => navigate('DebtHistory', { debtId, list: 'contacts' }),
      },
      evidenceMissing: {
        label: t('actions.addEvidence'),
        onPress: () => navigate('EvidenceForm', { debtId }),
      },
    };
  }, [debtId, navigate, setFocus, t]);
}

interface Props {
  form: QuorumForm;
  debt: Debt;
}

export function LiveChecks({ form, debt }: Props): ReactNode {
  const settings = useSettings();
  const { failed, retry } = useHistory(debt.id);
  const findings = useFindings(form.control, debt);
  const remedies = useRemedies(debt.id, form);
  return findings ? (
    <>
      <CheckList checks={findings.checks} unit={settings} remedies={remedies} />
      <RuleWarnings hits={findings.ruleHits} />
    </>
  ) : (
    <Loading failed={failed} retry={retry} />
  );
}
