import { Fragment, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  evidenceOfContact,
  PRESSURE_LEVELS,
  type ContactAnswers,
  type ContactValues,
} from '@/domain/contacts/form';
import { CHANNELS, TONES } from '@/domain/records';
import { useDebt } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { SPACE, useTheme } from '@/theme';
import { AmountField } from '../components/form/AmountField';
import { ChoiceField } from '../components/form/ChoiceField';
import { DateField } from '../components/form/DateField';
import { TextField } from '../components/form/TextField';
import { Columns } from '../components/layout/Columns';
import { Spread } from '../components/layout/Spread';
import { Text } from '../components/Text';
import { EvidenceField } from '../evidence/EvidenceField';
import { TypedAboveBalance } from './AboveBalance';

/** The width at which a field's label still fits on one line. */
const LABEL_ROOM = 160;

interface Props {
  control: Control<ContactValues, unknown, ContactAnswers>;
  debtId: string | undefined;
}

export function ContactFields({ control, debtId }: Props): ReactNode {
  const { t } = useWording();
  const { column, scale } = useTheme();
  const half = (column - SPACE.sm) / 2;
  const paired = half / scale >= LABEL_ROOM;
  const Pair = paired ? Columns : Fragment;
  const debt = useDebt(debtId);
  return (
    <>
      {!debtId && (
        <TextField
          control={control}
          name="creditor"
          autoCapitalize="words"
          label={t('terms.field.creditor')}
          hint={t('contact.nameHint')}
        />
      )}
      <DateField
        withTime
        past
        control={control}
        name="at"
        label={t('contact.at')}
      />
      <ChoiceField
        control={control}
        name="channel"
        room={column}
        label={t('contact.channel')}
        options={CHANNELS.map(value => ({
          value,
          label: t(`terms.channel.${value}`),
        }))}
      />
      <ChoiceField
        control={control}
        name="tone"
        room={column}
        label={t('contact.tone')}
        options={TONES.map(value => ({
          value,
          label: t(`terms.tone.${value}`),
        }))}
      />
      <ChoiceField
        control={control}
        name="pressure"
        room={column}
        label={t('contact.pressure')}
        options={PRESSURE_LEVELS.map(value => ({ value, label: `${value}` }))}
      >
        <Spread style={styles.ends}>
          <Text size="caption" ink="neutral">
            {t('contact.noPressure')}
          </Text>
          <Text size="caption" ink="neutral">
            {t('contact.mostPressure')}
          </Text>
        </Spread>
      </ChoiceField>
      <Pair>
        <TextField
          control={control}
          name="person"
          autoCapitalize="words"
          label={t('contact.person')}
        />
        <AmountField
          control={control}
          name="amountMentioned"
          room={paired ? half : column}
          label={t('contact.amountMentioned')}
        />
      </Pair>
      {debt && (
        <TypedAboveBalance
          debt={debt}
          control={control}
          name="amountMentioned"
        />
      )}
      <TextField
        multiline
        control={control}
        name="confirmedResponse"
        label={t('contact.response')}
        placeholder={t('contact.responseExample')}
      />
      {debtId && (
        <EvidenceField
          control={control}
          name="evidenceId"
          debtId={debtId}
          suggest={evidenceOfContact}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ends: { marginTop: SPACE.xs, paddingHorizontal: SPACE.xs },
});
