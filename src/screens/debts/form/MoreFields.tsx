import { useState, type ReactNode } from 'react';
import type { Debt } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { Card, RowCard } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { CollectorChange } from './CollectorChange';
import type { DebtControl } from './ReviewedField';
import { ReferenceFields } from '../../contacts/form/ReferenceFields';

export const MORE_FIELDS = [
  'collector',
  'reference',
  'phone',
  'respondBy',
] as const;

interface Props {
  control: DebtControl;
  debt: Debt | undefined;
  startOpen: boolean;
}

/** Optional fields, folded away until they are wanted. They never fold back over an error. */
export function MoreFields({ control, debt, startOpen }: Props): ReactNode {
  const { t } = useWording();
  const [open, setOpen] = useState(startOpen);
  if (!open) {
    return (
      <RowCard>
        <Row
          chevron
          title={t('debtForm.more')}
          detail={t('debtForm.moreHint')}
          onPress={() => setOpen(true)}
        />
      </RowCard>
    );
  }
  return (
    <Card>
      <Text heading={2} size="body">
        {t('debtForm.more')}
      </Text>
      <TextField
        control={control}
        name="collector"
        autoCapitalize="words"
        label={t('terms.field.collector')}
      />
      <ReferenceFields control={control} />
      {debt && <CollectorChange control={control} debt={debt} />}
      <DateField
        optional
        control={control}
        name="respondBy"
        label={t('terms.field.respondBy')}
        hint={t('debtForm.respondByHint')}
      />
    </Card>
  );
}
