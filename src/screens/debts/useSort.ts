import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { SORTS, type Sort } from '@/domain/records/debtList';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import type { ButtonAction } from '../components/Button';
import { usePicker } from '../components/overlay/usePicker';

/** The list's order, which is kept between starts, and the button that shows and changes it. */
export function useSort(): [Sort, ButtonAction] {
  const { t } = useWording();
  const { preferences } = useServices();
  const pick = usePicker();
  const [sort, setSort] = useState<Sort>(() => {
    const kept = preferences.get('debtSort');
    return SORTS.find(value => value === kept) ?? 'dueDate';
  });

  async function onPress(): Promise<void> {
    const picked = await pick({
      title: t('debts.sortBy'),
      options: SORTS.map(value => ({ value, label: t(`debts.sort.${value}`) })),
      chosen: sort,
    });
    if (picked) {
      setSort(picked);
      preferences.set('debtSort', picked);
    }
  }

  const label = t(`debts.sort.${sort}`);
  const name = `${t('debts.sortBy')}: ${label}`;
  return [sort, { icon: ArrowUpDown, label, name, onPress }];
}
