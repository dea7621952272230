// What a stop is made of. Each step is a function of the user.
import { expect } from '@playwright/test';
import { choose } from '../openApp';
import { atRest } from '../user';

const step =
  action =>
  (...args) =>
  user =>
    user[action](...args);

export const press = step('press');
export const type = step('type');
export const give = step('give');
export const see = step('see');

export const setPhone =
  choices =>
  ({ page }) =>
    choose(page, choices);

/** Scrolls on until a list has mounted the row. */
export const scrollTo = name => async user => {
  await expect(async () => {
    await user.page.mouse.move(160, 200);
    await user.page.mouse.wheel(0, 300);
    expect(await user.text(name).count()).toBe(1);
  }).toPass({ intervals: [0] });
  await user.text(name).scrollIntoViewIfNeeded();
};

export const openDebt = creditor => async user => {
  await user.press('tabs.Debts');
  await user.type('common.search', creditor);
  // Until then the row may still be handed to another debt.
  await atRest(user.page);
  await user.press(creditor);
  await user.see('detail.list.payments');
};
