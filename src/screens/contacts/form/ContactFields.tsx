import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { evidenceOfContact, PRESSURE_LEVELS } from '@/domain/contacts/form';
import { TONES, type Contact, type Wait } from '@/domain/records';
import { useDebt } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/theme';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { EvidenceField } from '../../evidence/EvidenceField';
import { CallerFields } from './CallerFields';
import { useHas, type ContactControl } from './control';
import { AnswerFields, FollowUpFields } from './FollowUpFields';
import { KindFields } from './KindFields';
import { SaidFields } from './SaidFields';

interface Props {
  control: ContactControl;
  debtId: string | undefined;
  contact: Contact | undefined;
  /** The sent contacts of a debt that this one could answer. */
  waitsOn: (debtId: string) => Wait[];
}

function ToneFields({ control }: Pick<Props, 'control'>): ReactNode {
  const { t } = useWording();
  const { column } = useTheme();
  return (
    <>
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
      />
    </>
  );
}

export function ContactFields({
  control,
  debtId,
  contact,
  waitsOn,
}: Props): ReactNode {
  const { t } = useWording();
  const { column } = useTheme();
  const about = useWatch({ control, name: 'about' });
  const debt = useDebt(debtId ?? about);
  const hasTheirSide = useHas(control, 'theirSide');
  const hasWords = useHas(control, 'words');
  const hasFollowUp = useHas(control, 'followUp');
  return (
    <>
      {!debtId && <CallerFields control={control} />}
      <KindFields control={control} />
      {hasTheirSide && (
        <>
          {debt && <AnswerFields control={control} waits={waitsOn(debt.id)} />}
          <ToneFields control={control} />
          <SaidFields control={control} debt={debt} room={column} />
        </>
      )}
      {hasWords && !hasTheirSide && (
        <>
          <TextField
            control={control}
            name="person"
            autoCapitalize="words"
            label={t('contact.person')}
          />
          <TextField
            multiline
            control={control}
            name="confirmedResponse"
            label={t('contact.ownWords')}
          />
        </>
      )}
      {hasFollowUp && (
        <FollowUpFields
          control={control}
          respondBy={contact?.respondBy ?? debt?.respondBy ?? null}
        />
      )}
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
