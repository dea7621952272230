import { screen } from '@testing-library/react-native';
import { contactFactsOf } from '@/domain/contacts/facts';
import { launchWith, press, tapNotification } from '../support/app';

export const sees = text => expect(screen.getByText(text)).toBeVisible();
export const lacks = text => expect(screen.queryByText(text)).toBeNull();

/** Gives each debt's row the copy of its contacts that the app would have written. */
export function withFacts(records) {
  const { contacts = [], collectors = [] } = records;
  const debts = records.debts.map(debt => {
    const own = rows => rows.filter(({ debtId }) => debtId === debt.id);
    return { ...debt, ...contactFactsOf(own(contacts), own(collectors)) };
  });
  return { ...records, debts };
}

/** Opens the first debt. */
export async function openDebt(records, options) {
  const phone = await launchWith(withFacts(records), options);
  await tapNotification(records.debts[0].id);
  return phone;
}

export async function pressEach(...names) {
  for (const name of names) {
    await press(name);
  }
}

export const chooseChannel = name => pressEach(/^Channel:/, name);
