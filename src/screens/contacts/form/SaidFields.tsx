import { Fragment, type ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import type { CallValues } from '@/domain/contacts/callForm';
import type { Debt } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { SPACE, useTheme } from '@/theme';
import { AmountField } from '../../components/form/AmountField';
import { TextField } from '../../components/form/TextField';
import { Columns } from '../../components/layout/Columns';
import { TypedAboveBalance } from '../AboveBalance';

type Said = Omit<CallValues, 'startedAt'>;

/** The width at which a field's label still fits on one line. */
const LABEL_ROOM = 155;

interface Props<Values extends Said, Output> {
  control: Control<Values, unknown, Output>;
  debt: Debt | undefined;
  /** The width on offer. */
  room: number;
  onTyping?: (typing: boolean) => void;
  /** Goes between the short fields and the long ones. */
  children?: ReactNode;
}

/** Who said what. The call screen and the contact sheet both ask it. */
export function SaidFields<Values extends Said, Output>({
  control,
  debt,
  room,
  onTyping,
  children,
}: Props<Values, Output>): ReactNode {
  const { t } = useWording();
  const half = (room - SPACE.sm) / 2;
  const paired = half / useTheme().scale >= LABEL_ROOM;
  const Pair = paired ? Columns : Fragment;
  const field = (name: keyof Said) => ({
    control,
    onTyping,
    name: name as Path<Values>,
  });
  return (
    <>
      <Pair>
        <TextField
          {...field('person')}
          autoCapitalize="words"
          label={t('contact.person')}
        />
        <AmountField
          {...field('amountMentioned')}
          room={paired ? half : room}
          label={t('contact.amountMentioned')}
        />
      </Pair>
      {debt && <TypedAboveBalance {...field('amountMentioned')} debt={debt} />}
      {children}
      <TextField
        multiline
        {...field('theirWords')}
        label={t('contact.theirWords')}
      />
      <TextField
        multiline
        {...field('confirmedResponse')}
        label={t('contact.response')}
        placeholder={t('contact.responseExample')}
      />
    </>
  );
}
