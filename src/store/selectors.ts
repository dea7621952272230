import { createSelector } from '@reduxjs/toolkit';
import type { Day } from '@/domain/time/days';
import { agendaOf } from '@/domain/schedule/deadlines';
import { draftId, type DraftKey } from '@/domain/forms/drafts';
import { createFormatter } from '@/domain/wording/formatter';
import { LIMITS } from '@/domain/records/limits';
import {
  NEW_DEVICE,
  type Debt,
  type DeviceState,
  type Draft,
  type History,
  type Language,
  type MoneyUnit,
  type Settings,
} from '@/domain/records';
import type { Region } from '@/domain/wording/region';
import { withBuiltInRules } from '@/domain/quorum/rules';
import { totalsOf } from '@/domain/debts/totals';
import { languageFor } from '@/i18n';
import type { State } from './reducers';

/** Setup starts on this when the phone names no currency. */
export const FALLBACK_UNIT: MoneyUnit = { currency: 'USD', exponent: 2 };

export const selectToday = (state: State): Day => state.app.today;

export const selectRegion = (state: State): Region => state.app.region;

export const selectIsSetUp = (state: State): boolean =>
  state.records.settings.records.length > 0;

/** For code that runs only after Setup. */
export const selectSettings = (state: State): Settings =>
  state.records.settings.records[0];

/** For code that also runs before the database opens, and before Setup. */
export const selectKnownSettings = (state: State): Settings | null =>
  selectSettings(state) ?? state.app.remembered;

export const selectDevice = createSelector(
  [
    (state: State) => state.records.device.records[0] ?? NEW_DEVICE,
    (state: State) => state.device.unstored,
  ],
  (row, unstored): DeviceState => ({ ...row, ...unstored }),
);

export const selectDebts = (state: State): Debt[] =>
  state.records.debts.records;

export const selectDebt = (
  state: State,
  id: string | null | undefined,
): Debt | undefined =>
  id ? selectDebts(state).find(debt => debt.id === id) : undefined;

export const selectHistory = (
  state: State,
  id: string | null | undefined,
): History | undefined =>
  state.histories.find(({ debtId }) => debtId === id)?.history;

export const selectUnsettledDebts = createSelector([selectDebts], debts =>
  debts.filter(debt => !debt.settled),
);

export const selectRules = createSelector(
  [(state: State) => state.records.rules.records],
  withBuiltInRules,
);

export const selectTotals = createSelector([selectDebts], totalsOf);

export const selectAgenda = createSelector(
  [selectDebts, selectToday],
  agendaOf,
);

export const selectLanguage = (state: State): Language =>
  languageFor(
    selectKnownSettings(state)?.language ?? 'system',
    selectRegion(state),
  );

const selectUnit = (state: State): MoneyUnit =>
  selectKnownSettings(state) ?? FALLBACK_UNIT;

export const selectFormatter = createSelector(
  [
    selectRegion,
    (state: State) => selectUnit(state).currency,
    (state: State) => selectUnit(state).exponent,
    selectLanguage,
  ],
  (region, currency, exponent, language) =>
    createFormatter(region, { currency, exponent }, language),
);

/** How many more debts fit under the limit. */
export function selectRoomForDebts({ records: { debts } }: State): number {
  return LIMITS.debts - debts.records.length - debts.unreadable;
}

export const selectIsFull = (state: State): boolean =>
  selectRoomForDebts(state) <= 0;

export function selectDraft(state: State, key: DraftKey): Draft | undefined {
  return state.records.drafts.records.find(({ id }) => id === draftId(key));
}

/** Until the first unlock there is no half-done work to keep, so no screen need exist. */
export const selectNeverUnlocked = (state: State): boolean =>
  selectDevice(state).lockOn && state.lock === 'unproved';

export const selectIsLocked = (state: State): boolean =>
  selectDevice(state).lockOn && state.lock !== 'granted';
