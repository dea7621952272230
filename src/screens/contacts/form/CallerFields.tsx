import Circle from 'lucide-react-native/icons/circle';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { debtsKnownAs } from '@/domain/contacts/callers';
import { NEW_DEBT } from '@/domain/contacts/form';
import { cleanText } from '@/helper/text';
import { useAppSelector, useDebt } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectDebts } from '@/store/selectors';
import { useTheme } from '@/theme';
import { Button } from '../../components/Button';
import { CheckField } from '../../components/form/ChoiceField';
import { FieldMessage } from '../../components/form/Outline';
import { TextField } from '../../components/form/TextField';
import { useField } from '../../components/form/useField';
import { Icon } from '../../components/Icon';
import { usePicker } from '../../components/overlay/usePicker';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { callerOptions } from '../callerOptions';
import type { ContactControl } from './control';

/** The name that "Someone else" gave, and the debt that they may really be calling about. */
export function CallerFields({
  control,
}: {
  control: ContactControl;
}): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { stacked } = useTheme();
  const pick = usePicker();
  const debts = useAppSelector(selectDebts);
  const [typed, about] = useWatch({ control, name: ['creditor', 'about'] });
  const { field, error, frame } = useField({
    control,
    name: 'about',
    affects: 'creditor',
  });
  const name = cleanText(typed).trim();
  const chosen = useDebt(about);
  const offered = [
    ...new Set([...debtsKnownAs(debts, name), ...(chosen ? [chosen] : [])]),
  ];
  const isStranger =
    !!chosen && name !== '' && debtsKnownAs([chosen], name).length === 0;
  const options = [
    ...callerOptions(offered, wording),
    { value: NEW_DEBT, icon: Plus, label: t('caller.newDebt') },
  ];

  async function pickFromAll(): Promise<void> {
    const picked = await pick({
      title: t('caller.about'),
      options: callerOptions(debts, wording),
    });
    field.onChange(picked ?? about);
  }

  return (
    <>
      <TextField
        control={control}
        name="creditor"
        affects="about"
        autoCapitalize="words"
        label={t('terms.field.creditor')}
        hint={offered.length > 0 ? undefined : t('contact.nameHint')}
      />
      {offered.length > 0 && (
        <View
          ref={frame}
          collapsable={false}
          role="radiogroup"
          aria-label={t('caller.about')}
        >
          <Text size="caption" ink={error ? 'danger' : 'neutral'}>
            {t('caller.about')}
          </Text>
          {options.map(({ value, label, ...look }) => (
            <Row
              key={value}
              {...look}
              title={label}
              current={value === about}
              aside={
                value !== about &&
                !stacked && <Icon of={Circle} ink="neutral" />
              }
              onPress={() => field.onChange(value)}
            />
          ))}
          <FieldMessage error={error} />
        </View>
      )}
      {isStranger && (
        <CheckField
          control={control}
          name="collectsNow"
          label={t('caller.collectsNow', { name })}
        />
      )}
      {!chosen && debts.length > offered.length && (
        <Button kind="link" label={t('caller.pick')} onPress={pickFromAll} />
      )}
    </>
  );
}
