import { screen } from '@testing-library/react-native';
import {
  launch,
  launchWith,
  pickDate,
  press,
  pressBack,
  restart,
  tapNotification,
  type,
  wait,
} from './app';
import { atEveryStep } from './faults';
import { createPhone } from './phone';
import { aDebt } from './records';

describe('the app on the test phone', () => {
  it('keeps a typed debt across a restart', async () => {
    const phone = await launch(createPhone());
    await type('Minimum balance', '300');
    await press('Get started');
    await press('Add debt');
    await type('Creditor', 'Alder Energy');
    await pickDate('Due date', '2027-03-10');
    await press('Save debt');

    expect(screen.getByText('Debt saved')).toBeOnTheScreen();
    await wait(5000);
    expect(screen.queryByText('Debt saved')).toBeNull();

    await restart(phone);
    expect(screen.getByText(/Mar 10/)).toBeOnTheScreen();
    await wait(24 * 60 * 60 * 1000);
    expect(screen.getByText(/Tomorrow/)).toBeOnTheScreen();
  });

  it('leaves Home for a tapped reminder, and returns by the back button', async () => {
    const debt = aDebt();
    const homeTab = () => screen.queryByRole('button', { name: 'Home' });
    const phone = await launchWith({ debts: [debt] });

    for (const tap of [
      () => tapNotification(debt.id),
      () => restart(phone, { tapping: debt.id }),
    ]) {
      await tap();
      expect(homeTab()).toBeNull();
      expect(await pressBack()).toBe(true);
      expect(homeTab()).toBeOnTheScreen();
    }
    expect(await pressBack()).toBe(false);
  });

  it('says that a debt is saved only if it is, whichever step goes wrong', async () => {
    const steps = await atEveryStep(async withFault => {
      const phone = await launchWith();
      await press('Add debt');
      await type('Creditor', 'Alder Energy');
      await withFault(phone, () => press('Save debt'));
      const confirmations = screen.queryAllByText('Debt saved').length;
      await restart(phone);

      expect(await phone.read('debts')).toHaveLength(confirmations);
    });
    expect(steps).toContain('repository.write');
  });
});
