import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { DEFAULT_PAUSE_DAYS, setupSchema } from '@/domain/settings/form';
import { toDecimal } from '@/domain/money/decimal';
import type { MoneyUnit } from '@/domain/records';
import { useAppDispatch, useAppSelector, useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { Refusal } from '@/store/refusal';
import { selectDebts } from '@/store/selectors';
import { finishSetup } from '@/store/settings/setup';
import { SaveButton } from '../components/form/FormParts';
import { PickField } from '../components/form/PickField';
import { useEntryForm } from '../components/form/useEntryForm';
import { PlainScreen } from '../components/layout/PlainScreen';
import { Notice } from '../components/Notice';
import { SettingField } from './SettingField';
import { useCurrencyPicker } from './useCurrencyPicker';

interface Props {
  unit: MoneyUnit;
  onUnitChange: (unit: MoneyUnit) => void;
}

export function SetupForm({ unit, onUnitChange }: Props): ReactNode {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const currencies = useCurrencyPicker();
  const hasDebts = useAppSelector(state => selectDebts(state).length > 0);
  const wasSetUp = useAppSelector(state => state.app.remembered !== null);
  // Stored amounts would change size in a currency with other decimals, so none is assumed for them.
  const [chosen, setChosen] = useState(!hasDebts);

  const form = useEntryForm({
    schema: setupSchema,
    initial: {
      minBasicBalance: '',
      startDate: useToday(),
      pauseDays: String(DEFAULT_PAUSE_DAYS),
    },
    draft: null,
    async save(answers) {
      if (!chosen) {
        throw new Refusal(() => t('setup.chooseCurrency'));
      }
      await dispatch(finishSetup({ ...answers, ...unit }));
    },
  });
  const { control } = form;

  async function pickCurrency(): Promise<void> {
    const picked = await currencies.pick(unit.currency);
    setChosen(chosen || !!picked);
    if (!picked || picked.currency === unit.currency) {
      return;
    }
    // The figure stays, without the old currency's sign and trailing zeros.
    const typed = format.amounts.parse(form.getValues('minBasicBalance'));
    if (typed.ok && typed.amount !== null) {
      const figure = toDecimal(typed.amount, unit.exponent)
        .replace(/\.0+$/, '')
        .replace('.', format.amounts.rules.decimalMark);
      form.setValue('minBasicBalance', figure);
    }
    onUnitChange(picked);
  }

  const restore = {
    label: t('actions.restore'),
    onPress: () => navigation.navigate('Restore'),
  };

  return (
    <PlainScreen
      title={t('setup.title')}
      text={t('setup.text')}
      footer={<SaveButton form={form} label={t('setup.start')} />}
    >
      {hasDebts && <Notice tone="caution" text={t('setup.settingsLost')} />}
      {wasSetUp && (
        <Notice
          tone="caution"
          text={t('setup.recordMissing')}
          actions={[restore]}
        />
      )}
      <PickField
        label={t('terms.setting.currency')}
        text={chosen ? currencies.describe(unit.currency) : ''}
        onPress={pickCurrency}
      />
      <SettingField control={control} name="minBasicBalance" />
      <SettingField control={control} name="startDate" />
      <SettingField control={control} name="pauseDays" />
      {!wasSetUp && <Notice text={t('setup.backupNote')} actions={[restore]} />}
    </PlainScreen>
  );
}
