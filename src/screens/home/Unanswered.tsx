import { useNavigation } from '@react-navigation/native';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useState, type ReactNode } from 'react';
import { noAnswerText } from '@/domain/contacts/words';
import { compare } from '@/helper/order';
import { useAppSelector, useToday } from '@/hooks/store';
import { useBriefWording } from '@/hooks/useBriefWording';
import { selectDebts } from '@/store/selectors';
import { Button } from '../components/Button';
import { RowCard } from '../components/Card';
import { Row } from '../components/Row';

const SHOWN = 3;

/** What the user sent and has had no answer to, from the day that they chose to check. The newest comes first. */
export function Unanswered(): ReactNode {
  const wording = useBriefWording();
  const navigation = useNavigation();
  const today = useToday();
  const [shown, setShown] = useState(SHOWN);
  const unanswered = useAppSelector(selectDebts)
    .flatMap(debt =>
      debt.waits
        .filter(({ checkOn }) => checkOn <= today)
        .map(wait => ({ debt, wait })),
    )
    .sort((a, b) => compare(b.wait.checkOn, a.wait.checkOn));
  const { length } = unanswered;

  return (
    length > 0 && (
      <RowCard>
        {unanswered.slice(0, shown).map(({ debt, wait }) => (
          <Row
            key={wait.id}
            chevron
            icon={MailWarning}
            tone="caution"
            title={debt.creditor}
            detail={noAnswerText(wait, wording)}
            onPress={() =>
              navigation.navigate('DebtDetail', { debtId: debt.id })
            }
          />
        ))}
        {length > shown && (
          <Button
            kind="link"
            label={wording.t('common.seeAll', {
              total: wording.format.count(length),
            })}
            onPress={() => setShown(length)}
          />
        )}
      </RowCard>
    )
  );
}
