import type { Wording } from '@/domain/wording';
import { useToday } from './store';
import { useWording } from './useWording';

/** For words that are shared with the exports, in a row: its days leave out this year. */
export function useBriefWording(): Wording {
  const { t, format } = useWording();
  const today = useToday();
  return { t, format: { ...format, day: day => format.shortDay(day, today) } };
}
