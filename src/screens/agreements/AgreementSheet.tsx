import type { ReactNode } from 'react';
import { useDebt } from '@/hooks/store';
import { useHistory } from '@/hooks/useHistory';
import { useWording } from '@/hooks/useWording';
import type { AgreementKey } from '@/store/agreements/agreements';
import { useStoredEntry } from '../components/form/useStoredEntry';
import { Loading } from '../components/Loading';
import { Sheet } from '../components/overlay/Sheet';
import { AgreementForm, type Outcome } from './AgreementForm';

interface Props extends AgreementKey {
  onClose: (outcome?: Outcome) => void;
}

/** Loads the debt's history, and then shows the form. */
export function AgreementSheet({ onClose, ...key }: Props): ReactNode {
  const { t } = useWording();
  const debt = useDebt(key.debtId);
  const { history, ...reading } = useHistory(key.debtId);
  const { entry, placeholder } = useStoredEntry(
    { form: 'agreements', ...key },
    rows => rows.agreements,
  );
  return debt && history && !placeholder ? (
    <AgreementForm
      subject={{ debt, history, stored: entry }}
      onClose={onClose}
    />
  ) : (
    <Sheet title={t('agreement.name')} onClose={() => onClose()}>
      {placeholder ?? <Loading {...reading} />}
    </Sheet>
  );
}
