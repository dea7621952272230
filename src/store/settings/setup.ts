import type { SetupAnswers } from '@/domain/settings/form';
import { put, type MoneyUnit } from '@/domain/records';
import { builtInRules } from '@/domain/quorum/rules';
import { queued, type Thunk } from '../job';

const DEFAULT_LEAD_DAYS = 2;

export const finishSetup = (answers: SetupAnswers & MoneyUnit): Thunk =>
  queued(({ getState, now, write }) => {
    // Setup also runs when only the settings were lost. The rules then stay as they are.
    const { records, unreadable } = getState().records.rules;
    const rules = records.length + unreadable === 0 ? builtInRules(now) : [];
    return write([
      put('settings', {
        ...answers,
        id: 'settings',
        remindersOn: false,
        reminderLeadDays: DEFAULT_LEAD_DAYS,
        language: 'system',
        theme: 'system',
      }),
      ...rules.map(rule => put('rules', rule)),
    ]);
  });
