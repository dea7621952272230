import type { ReactNode } from 'react';
import { amountText } from '@/domain/forms/fields';
import { settingsSchema, type TypedSettings } from '@/domain/settings/form';
import { useAppDispatch, useSettings } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { changeSettings } from '@/store/settings/settings';
import { FormSheet } from '../components/form/FormSheet';
import { useEntryForm } from '../components/form/useEntryForm';
import { SettingField } from './SettingField';

interface Props {
  name: keyof TypedSettings;
  onClose: () => void;
}

/** Edits one setting. */
export function SettingSheet({ name, onClose }: Props): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const settings = useSettings();
  const form = useEntryForm({
    schema: settingsSchema,
    initial: {
      minBasicBalance: amountText(format, settings.minBasicBalance),
      startDate: settings.startDate,
      pauseDays: String(settings.pauseDays),
      reminderLeadDays: String(settings.reminderLeadDays),
    },
    draft: null,
    save: (_values, changed) => dispatch(changeSettings(changed)),
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t(`settings.row.${name}`)}
      saveLabel={t('common.save')}
      onClose={onClose}
    >
      <SettingField control={form.control} name={name} />
    </FormSheet>
  );
}
