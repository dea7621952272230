import type { ReactNode } from 'react';
import type { Contact } from '@/domain/records';
import { dayOf } from '@/domain/time/days';
import { inOneLine } from '@/helper/text';
import { useBriefWording } from '@/hooks/useBriefWording';
import type { OpenEditor } from '../components/entryView';
import { usePicker } from '../components/overlay/usePicker';
import { Row } from '../components/Row';
import { MISSED_LOOK } from './looks';

interface Props {
  /** Of one day, oldest first. */
  calls: readonly Contact[];
  open: OpenEditor;
}

/** One row for a run of missed calls. It leads to each of them. */
export function MissedCallsRow({ calls, open }: Props): ReactNode {
  const { t, format } = useBriefWording();
  const pick = usePicker();
  const [{ at, debtId }] = calls;
  const title = t('calls.missed', { count: calls.length });
  const [from, to] = [at, calls[calls.length - 1].at].map(format.time);

  async function openOne(): Promise<void> {
    const id = await pick({
      title,
      options: calls.map(call => ({
        ...MISSED_LOOK,
        value: call.id,
        label: format.moment(call.at),
      })),
    });
    if (id) {
      open(debtId, id);
    }
  }

  return (
    <Row
      {...MISSED_LOOK}
      title={title}
      detail={inOneLine([
        format.day(dayOf(at)),
        from === to ? from : t('calls.between', { from, to }),
      ])}
      onPress={openOne}
    />
  );
}
