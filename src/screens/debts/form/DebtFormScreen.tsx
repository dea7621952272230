import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useEffect, type ReactNode } from 'react';
import { debtFormSchema, debtValues, isRestated } from '@/domain/debts/form';
import type { FormContext } from '@/domain/forms/fields';
import type { Debt } from '@/domain/records';
import { useAppDispatch, useDebt, useToday } from '@/hooks/store';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { addDebt, deleteDebt, editDebt } from '@/store/debts/debts';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useEntryForm } from '../../components/form/useEntryForm';
import { Later } from '../../components/layout/Later';
import type { ScreenProps } from '../../components/screenProps';
import { DueFields, MinimumField } from './DueFields';
import { FigureFields } from './FigureFields';
import { MergeDebt } from './MergeDebt';
import { ReviewedField } from './ReviewedField';
import { MORE_FIELDS, MoreFields } from './MoreFields';

export default function DebtFormScreen({
  navigation,
  route,
}: ScreenProps<'DebtForm'>): ReactNode {
  const { debtId, focus } = route.params ?? {};
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const debt = useDebt(debtId);

  const form = useEntryForm({
    schema: useCallback(
      (context: FormContext) => debtFormSchema(context, debt),
      [debt],
    ),
    initial: debtValues(debt, useToday(), format),
    draft: {
      form: 'debt',
      debtId,
      alsoKeep: debtId ? ['asOf', 'changedOn'] : [],
    },
    async save({ asOf, changedOn, restatedBalance, ...details }, changed) {
      if (!debtId) {
        return dispatch(addDebt(details));
      }
      const { confirmedBalance } = details;
      const edit = { ...changed, asOf, changedOn };
      delete edit.restatedBalance;
      if (isRestated({ restatedBalance, confirmedBalance })) {
        edit.confirmedBalance = confirmedBalance;
      }
      return dispatch(editDebt(debtId, edit));
    },
    onSaved(newId) {
      toast(t('debtForm.saved'));
      if (newId) {
        navigation.replace('DebtDetail', { debtId: newId });
      } else {
        navigation.goBack();
      }
    },
  });
  const { control, setFocus } = form;

  useEffect(() => {
    if (focus) {
      setFocus(focus);
    }
  }, [focus, setFocus]);

  function leaveDebt(): void {
    // Any screen below but the plan is about this debt.
    const { routes } = navigation.getState();
    navigation.popTo(
      routes.some(({ name }) => name === 'Plan') ? 'Plan' : 'Tabs',
    );
  }

  function askToDelete({ id, creditor }: Debt): Promise<void> {
    return form.confirmDelete(
      {
        title: t('debtForm.delete.title'),
        text: t('debtForm.delete.text', { creditor }),
      },
      () => dispatch(deleteDebt(id)),
      () => {
        toast(t('debtForm.delete.done'));
        leaveDebt();
      },
    );
  }

  return (
    <FormScreen
      form={form}
      title={debtId ? t('debtForm.edit') : t('actions.addDebt')}
      subtitle={debtId ? undefined : t('debtForm.onlyName')}
      saveLabel={t('debtForm.save')}
    >
      <Card>
        <TextField
          control={control}
          name="creditor"
          autoCapitalize="words"
          label={t('terms.field.creditor')}
        />
        <FigureFields control={control} debt={debt} />
        <DueFields control={control} debt={debt} />
        <CheckField
          control={control}
          name="priority"
          label={t('terms.field.priority')}
          hint={t('debtForm.priorityHint')}
        />
      </Card>
      <Later now={!!focus}>
        <Card>
          <MinimumField control={control} debt={debt} />
          <ReviewedField
            control={control}
            name="originalAmount"
            affects="disputedAmount"
          />
          <ReviewedField
            control={control}
            name="receivedDate"
            affects="dueDate"
          />
          <TextField
            multiline
            control={control}
            name="notes"
            label={t('terms.field.notes')}
          />
        </Card>
        <MoreFields
          control={control}
          debt={debt}
          startOpen={form.getValues(MORE_FIELDS).some(Boolean)}
        />
        {debt && (
          <MergeDebt
            debt={debt}
            form={form}
            onMoved={({ id }) => {
              leaveDebt();
              navigation.navigate('DebtDetail', { debtId: id });
            }}
          />
        )}
        {debt && (
          <Button
            kind="danger"
            icon={Trash}
            label={t('debtForm.delete.action')}
            onPress={() => askToDelete(debt)}
          />
        )}
      </Later>
    </FormScreen>
  );
}
