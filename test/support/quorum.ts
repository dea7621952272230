// Steps on the Payment quorum screen, for tests that start on Home.
import { screen } from '@testing-library/react-native';
import { launchWith, press, type } from './app';
import { aDebt, someEvidence } from './records';

/** With its one evidence item, this debt passes every check for the default proposal. */
export const soundDebt = (fields = {}) =>
  aDebt({ dueDate: '2027-04-02', ...fields });

export async function openQuorum(debt = soundDebt(), records = {}, options) {
  const phone = await launchWith(
    { debts: [debt], evidence: [someEvidence(debt)], ...records },
    options,
  );
  await press('Run quorum');
  return phone;
}

export async function propose({
  payment = '100',
  funds = '1000',
  source = 'General',
} = {}) {
  await type('Proposed payment', payment);
  await type('Available funds', funds);
  await press(source);
}

/** The five rows, such as 'Pass Pass Fail Pass Unknown'. */
export const results = () =>
  screen
    .getAllByLabelText(/: (Pass|Fail|Unknown)$/)
    .map(
      ({ props }) =>
        (props['aria-label'] ?? props.accessibilityLabel).split(': ')[1],
    )
    .join(' ');

export const outcome = () =>
  screen.queryByRole('heading', {
    name: /^(Payment can be considered|Pausing is advisable|Data is missing)$/,
  })?.props.children ?? null;
