import type { ReactNode } from 'react';
import { ruleSchema } from '@/domain/quorum/ruleForm';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { addRule, editRule, ruleDraft } from '@/store/quorum/rules';
import { selectRules } from '@/store/selectors';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useEntryForm } from '../../components/form/useEntryForm';
import { useOverlay } from '../../components/overlay/useOverlay';

interface Props {
  ruleId?: string;
  onClose: () => void;
}

function RuleSheet({ ruleId, onClose }: Props): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const toast = useToast();
  // If a draft's rule can no longer be read, its text goes into a new one.
  const rule = useAppSelector(selectRules).find(({ id }) => id === ruleId);
  const draft = ruleDraft(ruleId);
  const form = useEntryForm({
    schema: ruleSchema,
    initial: { text: rule?.text ?? '' },
    draft,
    save: ({ text }) =>
      dispatch(rule ? editRule(rule.id, text) : addRule(text, draft)),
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
export function useRuleSheet(): (ruleId?: string) => Promise<void> {
  const { present } = useOverlay();
  return ruleId =>
    present(close => <RuleSheet ruleId={ruleId} onClose={close} />);
}
