import Building from 'lucide-react-native/icons/building';
import Hash from 'lucide-react-native/icons/hash';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { latestQuotes } from '@/domain/contacts/contacts';
import { dayOf } from '@/domain/time/days';
import type { Debt, Rule } from '@/domain/records';
import { inOneLine } from '@/helper/text';
import { useAppSelector, useToday } from '@/hooks/store';
import { useHistory } from '@/hooks/useHistory';
import { useWording } from '@/hooks/useWording';
import { selectRules } from '@/store/selectors';
import { SPACE } from '@/theme';
import { RowCard } from '../../components/Card';
import { Loading } from '../../components/Loading';
import { UnreadableNotice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';

function RulesRow({ rules }: { rules: Rule[] }): ReactNode {
  const { t } = useWording();
  return (
    <Row
      wordy
      icon={ShieldCheck}
      title={t('call.rules', { count: rules.length })}
    >
      {rules.map(({ id, kind, text }) => (
        <Text key={id} size="caption" ink="neutral" style={styles.rule}>
          {kind === 'custom' ? text : t(`terms.rule.${kind}`)}
        </Text>
      ))}
    </Row>
  );
}

/** What the user has noted before and may want at hand. */
export function CallNotes({ debt }: { debt: Debt | undefined }): ReactNode {
  const { t, format } = useWording();
  const today = useToday();
  const { history, failed, retry } = useHistory(debt?.id);
  const rules = useAppSelector(selectRules).filter(rule => rule.enabled);
  const lostRules = useAppSelector(state => state.records.rules.unreadable);
  const contacts = history?.contacts.records;
  const quotes = useMemo(() => latestQuotes(contacts ?? []), [contacts]);

  const notes = [
    { icon: Hash, title: t('terms.field.reference'), detail: debt?.reference },
    {
      icon: Building,
      title: t('terms.field.collector'),
      detail: debt?.collector && inOneLine([debt.collector, debt.phone]),
    },
    ...quotes.map(({ speaker, words, at }) => ({
      icon: speaker === 'they' ? MessageSquareQuote : RotateCcwClock,
      title: t(`call.last.${speaker}`),
      detail: inOneLine([
        t('contact.quote.unknown', { words }),
        format.shortDay(dayOf(at), today),
      ]),
    })),
  ].filter(({ detail }) => detail);

  return (
    <>
      {notes.length + rules.length > 0 && (
        <RowCard>
          {notes.map(note => (
            <Row key={note.title} {...note} />
          ))}
          {rules.length > 0 && <RulesRow rules={rules} />}
        </RowCard>
      )}
      {failed && <Loading failed retry={retry} />}
      <UnreadableNotice
        what="entries"
        count={history?.contacts.unreadable ?? 0}
      />
      <UnreadableNotice what="rules" count={lostRules} />
    </>
  );
}

const styles = StyleSheet.create({ rule: { marginTop: SPACE.xs } });
