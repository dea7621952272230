import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import {
  stageOf,
  termsFromNextDate,
  type AgreementSubject,
} from '@/domain/agreements/agreement';
import {
  agreementSchema,
  agreementValues,
  BLANK_AGREEMENT,
} from '@/domain/agreements/form';
import { useAppDispatch, useToday } from '@/hooks/store';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { saveAgreement } from '@/store/agreements/agreements';
import { useTheme } from '@/theme';
import { STANDINGS } from '@/domain/records';
import { Button } from '../components/Button';
import { ChoiceField } from '../components/form/ChoiceField';
import { FormSheet } from '../components/form/FormSheet';
import { TextField } from '../components/form/TextField';
import { useEntryForm } from '../components/form/useEntryForm';
import { Spread } from '../components/layout/Spread';
import { Text } from '../components/Text';
import { EvidenceField } from '../evidence/EvidenceField';
import { usePreviewRecorder } from '../ledger/usePreviewRecorder';
import { AgreementRow } from './AgreementRow';
import { EndOrDelete } from './EndOrDelete';
import { Outlook } from './Outlook';
import { TermFields } from './TermFields';

export type Outcome = 'saved' | 'changeTerms';

interface Props {
  subject: AgreementSubject;
  onClose: (outcome?: Outcome) => void;
}

export function AgreementForm({ onClose, ...props }: Props): ReactNode {
  const { t, format } = useWording();
  const { column } = useTheme();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const today = useToday();
  const recorder = usePreviewRecorder();
  // Held, so that the closing form does not count the saved agreement a second time.
  const [subject] = useState(props.subject);
  const { debt, stored } = subject;
  const [start] = useState(
    () => stored ?? termsFromNextDate(subject, recorder),
  );
  const key = { debtId: debt.id, entryId: stored?.id };

  const form = useEntryForm({
    schema: agreementSchema,
    initial: {
      ...(start ? agreementValues(start, format) : BLANK_AGREEMENT),
      standing: stored?.standing ?? BLANK_AGREEMENT.standing,
    },
    draft: { form: 'agreements', ...key },
    save: details => dispatch(saveAgreement(key, details)),
    onSaved() {
      toast(t('agreement.saved'));
      onClose('saved');
    },
  });
  const { control } = form;

  // Retyping terms that have begun would rewrite the past, so the user first says which they mean.
  const [correcting, setCorrecting] = useState(!!form.discardDraft);
  const hasBegun =
    !!stored &&
    stageOf(stored, debt) === 'inForce' &&
    (stored.firstDate < today || debt.datesCovered > 0);

  return (
    <FormSheet
      form={form}
      title={t('agreement.title', { creditor: debt.creditor })}
      saveLabel={t('agreement.save')}
      onClose={onClose}
    >
      {start && !stored && <Text ink="neutral">{t('agreement.replaces')}</Text>}
      <ChoiceField
        control={control}
        name="standing"
        label={t('agreement.field.standing')}
        room={column}
        options={STANDINGS.map(value => ({
          value,
          label: t(`agreement.standing.${value}`),
        }))}
      />
      {hasBegun && !correcting ? (
        <>
          <AgreementRow entry={stored} debt={debt} />
          <Spread>
            <Button
              kind="link"
              icon={Pencil}
              label={t('agreement.changeTerms')}
              onPress={async () =>
                (await form.mayLeave()) && onClose('changeTerms')
              }
            />
            <Button
              kind="link"
              label={t('agreement.correct')}
              onPress={() => setCorrecting(true)}
            />
          </Spread>
        </>
      ) : (
        <TermFields control={control} />
      )}
      <Outlook control={control} subject={subject} />
      <TextField
        multiline
        control={control}
        name="note"
        label={t('ledger.note')}
      />
      <EvidenceField control={control} name="evidenceId" debtId={debt.id} />
      {stored && (
        <EndOrDelete
          form={form}
          agreement={stored}
          subject={subject}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
