import type { ReactNode } from 'react';
import type { Sheet } from '@/domain/import/sheet';
import { useWording } from '@/hooks/useWording';
import { Card } from '../components/Card';
import { PickField } from '../components/form/PickField';
import { usePicker } from '../components/overlay/usePicker';

interface Props {
  sheets: readonly Sheet[];
  chosen: number;
  onChange: (sheet: number) => void;
}

/** Which sheet of a workbook is shown. */
export function SheetChoice({ sheets, chosen, onChange }: Props): ReactNode {
  const { t } = useWording();
  const pick = usePicker();
  const label = t('import.sheet');
  const options = sheets.map(({ name = '' }, at) => ({
    value: String(at),
    label: name,
  }));

  async function choose(): Promise<void> {
    const picked = await pick({
      title: label,
      options,
      chosen: String(chosen),
    });
    if (picked) {
      onChange(Number(picked));
    }
  }

  return (
    <Card>
      <PickField label={label} text={options[chosen].label} onPress={choose} />
    </Card>
  );
}
