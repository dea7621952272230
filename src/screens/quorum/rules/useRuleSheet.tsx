import type { ReactNode } from 'react';
import { ruleSchema } from '@/domain/quorum/ruleForm';
import type { Rule } from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { addRule, editRule } from '@/store/quorum/rules';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useEntryForm } from '../../components/form/useEntryForm';
import { useOverlay } from '../../components/overlay/useOverlay';

interface Props {
  rule?: Rule;
  onClose: () => void;
}

function RuleSheet({ rule, onClose }: Props): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const form = useEntryForm({
    schema: ruleSchema,
    initial: { text: rule?.text ?? '' },
    draft: null,
    save: ({ text }) =>
      dispatch(rule ? editRule(rule.id, text) : addRule(text)),
    onSaved() {
      toast(t('rules.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={rule ? t('rules.edit') : t('rules.add')}
      saveLabel={t('rules.save')}
      onClose={onClose}
    >
      <TextField
        multiline
        control={form.control}
        name="text"
        label={t('rules.field')}
        hint={t('rules.fieldHint')}
      />
    </FormSheet>
  );
}

/** Opens the sheet on a custom rule, or on a new one. */
export function useRuleSheet(): (rule?: Rule) => Promise<void> {
  const { present } = useOverlay();
  return rule => present(close => <RuleSheet rule={rule} onClose={close} />);
}
