import { useMemo, useState, type ReactNode } from 'react';
import { createFormatter } from '@/domain/wording/formatter';
import { unitOf } from '@/domain/money/currencies';
import { useAppSelector } from '@/hooks/store';
import { WordingProvider } from '@/hooks/useWording';
import { FALLBACK_UNIT, selectLanguage, selectRegion } from '@/store/selectors';
import { SetupForm } from './SetupForm';

export default function SetupScreen(): ReactNode {
  const region = useAppSelector(selectRegion);
  const language = useAppSelector(selectLanguage);
  const [unit, setUnit] = useState(
    unitOf(region.currency ?? '') ?? FALLBACK_UNIT,
  );
  // Amounts on this screen are read in the currency being chosen.
  const format = useMemo(
    () => createFormatter(region, unit, language),
    [region, unit, language],
  );
  return (
    <WordingProvider format={format}>
      <SetupForm unit={unit} onUnitChange={setUnit} />
    </WordingProvider>
  );
}
