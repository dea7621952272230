import { createSelector } from '@reduxjs/toolkit';
import type { Payment } from '@/domain/records';
import { atHour, plusDays } from '@/domain/time/days';
import type { State } from '../reducers';
import { selectToday } from '../selectors';

/** The last payment recorded today, among the debts opened lately. */
export const selectPaymentJustMade = createSelector(
  [(state: State) => state.histories, selectToday],
  (histories, today): Payment | undefined => {
    const [from, to] = [atHour(today, 0), atHour(plusDays(today, 1), 0)];
    return histories
      .flatMap(({ history }) => [...history.payments.records].reverse())
      .filter(({ createdAt }) => createdAt >= from && createdAt < to)
      .sort((a, b) => b.createdAt - a.createdAt)[0];
  },
);
