import type { Columns } from '@/domain/import/fields';
import { previewOf, type Answers, type Preview } from '@/domain/import/preview';
import type { Sheet } from '@/domain/import/sheet';
import { inSlices, type Progress } from '@/helper/progress';
import { useAppStore } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { CURRENCY_NAMES } from '@/i18n/currencyNames';
import { selectDebts, selectToday } from '@/store/selectors';

/** What the user has said about how to read a sheet. */
export interface Guidance {
  answers: Answers;
  byHand?: Columns;
}

type Previewing = (
  sheet: Sheet,
  guidance: Guidance,
  progress: Progress,
) => Promise<Preview>;

/** Works out a sheet's preview, which for a long one takes too long to do while drawing. */
export function usePreviewing(): Previewing {
  const { t, format } = useWording();
  const store = useAppStore();
  return (sheet, guidance, progress) => {
    const currencyNames = Object.values(CURRENCY_NAMES)
      .map(inLanguage => inLanguage[format.amounts.unit.currency])
      .join(' ');
    const today = selectToday(store.getState());
    const saved = selectDebts(store.getState());
    const context = { t, format, today, saved, currencyNames };
    return inSlices(previewOf(sheet, guidance, context), progress);
  };
}
