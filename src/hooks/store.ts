import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Day } from '@/domain/time/days';
import type { Debt, Settings } from '@/domain/records';
import type { Store } from '@/store';
import type { Dispatch } from '@/store/job';
import type { State } from '@/store/reducers';
import { selectDebt, selectSettings, selectToday } from '@/store/selectors';

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<State>();
export const useAppStore = useStore.withTypes<Store>();

export const useToday = (): Day => useAppSelector(selectToday);

export const useSettings = (): Settings => useAppSelector(selectSettings);

export const useDebt = (id: string | null | undefined): Debt | undefined =>
  useAppSelector(state => selectDebt(state, id));
