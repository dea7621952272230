import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import type { Debt, ReviewField } from '@/domain/records';
import { useSettings, useToday } from '@/hooks/store';
import { useBriefWording } from '@/hooks/useBriefWording';
import { useHistory } from '@/hooks/useHistory';
import { useWording } from '@/hooks/useWording';
import { Loading } from '../components/Loading';
import { CheckList, type Remedies } from './CheckList';
import { RuleWarnings } from './RuleWarnings';
import { useFindings } from './useFindings';
import type { QuorumForm } from './useQuorumForm';

function useRemedies(
  debtId: string,
  { setFocus }: QuorumForm,
  contactAhead: boolean,
): Remedies {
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
    const seeContacts = () =>
      navigate('Timeline', { debtId, list: 'contacts' });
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
        onPress: seeContacts,
      },
      ...(contactAhead && {
        pressured: {
          label: t('quorum.supply.contactAhead'),
          onPress: seeContacts,
        },
      }),
      evidenceMissing: {
        label: t('actions.addEvidence'),
        onPress: () => navigate('EvidenceForm', { debtId }),
      },
    };
  }, [contactAhead, debtId, navigate, setFocus, t]);
}

interface Props {
  form: QuorumForm;
  debt: Debt;
}

export function LiveChecks({ form, debt }: Props): ReactNode {
  const settings = useSettings();
  const wording = useBriefWording();
  const { failed, retry } = useHistory(debt.id);
  const findings = useFindings(form.control, debt);
  const today = useToday();
  // Logged while the phone's clock was wrong, such a contact would fail the check for years.
  const contactAhead = !!findings?.checks.some(
    check =>
      'reason' in check &&
      check.reason.code === 'pressured' &&
      check.reason.day > today,
  );
  const remedies = useRemedies(debt.id, form, contactAhead);
  return findings ? (
    <>
      <CheckList
        checks={findings.checks}
        unit={settings}
        wording={wording}
        remedies={remedies}
        settled={debt.settled}
      />
      <RuleWarnings hits={findings.ruleHits} />
    </>
  ) : (
    <Loading failed={failed} retry={retry} />
  );
}
