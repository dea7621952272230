import { PERIODS, type Period } from '@/domain/records';
import type { Wording } from '@/domain/wording';
import type { PickerOption } from '../components/overlay/PickerSheet';

export const periodOptions = ({ t }: Wording): PickerOption<Period>[] =>
  PERIODS.map(value => ({ value, label: t(`schedule.every.${value}`) }));
