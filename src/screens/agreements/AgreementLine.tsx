import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openOffer } from '@/domain/agreements/agreement';
import { progressText } from '@/domain/agreements/words';
import type { Debt } from '@/domain/records';
import { inOneLine } from '@/helper/text';
import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectHistory } from '@/store/selectors';
import { FILL, SPACE } from '@/theme';
import { Bar } from '../components/Bar';
import { Row } from '../components/Row';
import { AgreementRow } from './AgreementRow';
import { useAgreementSheet } from './useAgreementSheet';

/** For a card: the debt's agreement with its progress, and any offer that is open. With neither it draws nothing. */
export function AgreementLine({ debt }: { debt: Debt }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const open = useAgreementSheet();
  const history = useAppSelector(state => selectHistory(state, debt.id));
  const offer = history && openOffer(history);
  const { id: debtId, agreed, agreedTotal: total, agreedLeft: left } = debt;
  if (debt.settled || !(agreed || offer)) {
    return null;
  }
  return (
    <View style={total !== null && styles.withBar}>
      {agreed && (
        <Row
          tight
          chevron
          icon={Handshake}
          title={progressText(debt, agreed, wording)}
          detail={inOneLine([
            t(`agreement.standing.${agreed.standing}`),
            agreed.settles && t('agreement.settlesDebt'),
          ])}
          onPress={() => open({ debtId, entryId: agreed.id })}
        />
      )}
      {total !== null && (
        <Bar
          whole={total}
          parts={[{ amount: total - (left ?? 0), color: FILL.good }]}
        />
      )}
      {offer && (
        <AgreementRow
          entry={offer}
          debt={debt}
          onPress={() => open({ debtId, entryId: offer.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ withBar: { paddingBottom: SPACE.sm } });
