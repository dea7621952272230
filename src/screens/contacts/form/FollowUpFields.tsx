import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { likelyAnswered, sentBy } from '@/domain/contacts/facts';
import type { Wait } from '@/domain/records';
import { dayOf, type Day } from '@/domain/time/days';
import { useBriefWording } from '@/hooks/useBriefWording';
import { DateField } from '../../components/form/DateField';
import { Toggle } from '../../components/Toggle';
import type { ContactControl } from './control';

interface Props {
  control: ContactControl;
}

/** A tick for each sent contact that this one could answer. */
export function AnswerFields({
  control,
  waits,
}: Props & { waits: readonly Wait[] }): ReactNode {
  const { t, format } = useBriefWording();
  const { field } = useController({ control, name: 'answerTo' });
  const [direction, channel, at] = useWatch({
    control,
    name: ['direction', 'channel', 'at'],
  });
  const open = sentBy(waits, at.split('T')[0]);
  const ticked = field.value ?? likelyAnswered(open, { direction, channel });
  return open.map(wait => (
    <Toggle
      key={wait.id}
      kind="checkbox"
      label={t('wait.answers', {
        what: t(`wait.mine.${wait.channel}`),
        date: format.day(dayOf(wait.at)),
      })}
      value={ticked.includes(wait.id)}
      onChange={on =>
        field.onChange(
          on ? [...ticked, wait.id] : ticked.filter(id => id !== wait.id),
        )
      }
    />
  ));
}

/** What a sent contact replies to, and when to look for its answer. */
export function FollowUpFields({
  control,
  respondBy,
}: Props & { respondBy: Day | null }): ReactNode {
  const { t, format } = useBriefWording();
  const { field } = useController({ control, name: 'respondBy' });
  const day = field.value ?? respondBy;
  return (
    <>
      {day && (
        <Toggle
          kind="checkbox"
          label={t('contact.isReply', { date: format.day(day) })}
          value={field.value !== null}
          onChange={on => field.onChange(on ? day : null)}
        />
      )}
      <DateField
        optional
        control={control}
        name="checkOn"
        label={t('wait.checkOn')}
      />
    </>
  );
}
