import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Formatter } from '@/domain/wording/formatter';
import { rememberWords } from '@/domain/wording/rememberWords';
import type { Wording } from '@/domain/wording';

const WordingContext = createContext<Wording | null>(null);

interface Props {
  format: Formatter;
  children: ReactNode;
}

/** One subscription to the language serves every component below. */
export function WordingProvider({ format, children }: Props): ReactNode {
  const { t } = useTranslation();
  const wording = useMemo(() => rememberWords({ t, format }), [t, format]);
  return <WordingContext value={wording}>{children}</WordingContext>;
}

/** `t` for the app's language, and `format` for the phone's number and date formats. */
export function useWording(): Wording {
  return useContext(WordingContext) as Wording;
}
