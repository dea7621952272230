import Eye from 'lucide-react-native/icons/eye';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, useWatch, type FieldValues } from 'react-hook-form';
import { evidenceKind } from '@/domain/evidence/entry';
import type { EvidenceStart } from '@/domain/evidence/form';
import { linkedEvidence } from '@/domain/evidence/links';
import { labelOf } from '@/domain/evidence/words';
import { filesOf, type Evidence } from '@/domain/records';
import { useToday } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useHistory } from '@/hooks/useHistory';
import { useWording } from '@/hooks/useWording';
import { Button } from '../components/Button';
import { PickField } from '../components/form/PickField';
import type { FieldProps } from '../components/form/useField';
import type { PickerOption } from '../components/overlay/PickerSheet';
import { usePicker } from '../components/overlay/usePicker';
import { TYPE_ICONS } from './icons';
import { useEvidenceSheet } from './useEvidenceSheet';
import { useViewer } from './viewer/useViewer';

interface Props<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  debtId: string;
  /** What a new item starts with, from the form as it then stands. */
  suggest?: (values: Values) => EvidenceStart;
}

// No id has these signs in it.
const ADD = '+';
const NONE = '/';

/** Points an entry to an item of evidence, or adds one above the form. The form holds an id or null. */
export function EvidenceField<Values extends FieldValues, Output>({
  control,
  name,
  debtId,
  suggest,
}: Props<Values, Output>): ReactNode {
  const { t, format } = useWording();
  const { field } = useController({ control, name });
  const suggested = useWatch({
    control,
    compute: (values: Values) => suggest?.(values) ?? {},
  });
  const { history } = useHistory(debtId);
  const today = useToday();
  const attempt = useAttempt();
  const pick = usePicker();
  const addOne = useEvidenceSheet();
  const view = useViewer();
  if (!history) {
    return null;
  }

  const items = history.evidence.records;
  const linked = linkedEvidence({ evidenceId: field.value }, history);
  const files = filesOf(history.attachments.records, linked?.id);

  const optionOf = (item: Evidence): PickerOption => ({
    value: item.id,
    label: labelOf(item),
    detail: format.shortDay(item.datedOn, today),
    icon: TYPE_ICONS[item.type],
  });

  function pickOne(): Promise<string | undefined> {
    const { at } = evidenceKind;
    const none = {
      value: NONE,
      label: t('evidence.link.none'),
      icon: X,
      tone: 'neutral',
    } as const;
    return pick({
      title: t('evidence.link.attach'),
      chosen: linked?.id,
      options: [
        { value: ADD, label: t('actions.addEvidence'), icon: Plus },
        ...(linked ? [none] : []),
        ...[...items].sort((a, b) => at(b) - at(a)).map(optionOf),
      ],
    });
  }

  async function choose(): Promise<void> {
    const choice = items.length > 0 ? await pickOne() : ADD;
    const id = choice === ADD ? await addOne(debtId, suggested) : choice;
    if (id) {
      field.onChange(id === NONE ? null : id);
    }
  }

  return linked ? (
    <>
      <PickField
        label={t('evidence.link.label')}
        text={labelOf(linked)}
        onPress={() => attempt(choose)}
      />
      {files.length > 0 && (
        <Button
          kind="link"
          icon={Eye}
          label={t('evidence.link.view')}
          onPress={() => view(files, 0)}
        />
      )}
    </>
  ) : (
    <Button
      kind="link"
      icon={Paperclip}
      label={t('evidence.link.attach')}
      onPress={() => attempt(choose)}
    />
  );
}
