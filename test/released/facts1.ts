// Each fact of version 1's `records.json`, in the form that it has today. This is written apart
// from the app's own upgrade, so that it can check it.
export function factsOf1({ balanceChanges: [change], ...old }) {
  const without = (names, rows) =>
    rows.map(row =>
      Object.fromEntries(
        Object.entries(row).filter(([key]) => !names.split(' ').includes(key)),
      ),
    );
  const paidTo = ({ id }) =>
    old.payments
      .filter(({ debtId }) => debtId === id)
      .reduce((sum, { applied }) => sum + applied, 0);
  function balancesOf(debt) {
    const typed = {
      debtId: debt.id,
      amount: debt.confirmedBalance + paidTo(debt),
      day: debt.balanceTypedOn,
      needsReview: debt.reviewFlags.includes('confirmedBalance'),
    };
    const { id, debtId, oldBalance, newBalance, createdAt } = change;
    return debtId === debt.id
      ? [
          { debtId, amount: oldBalance },
          { ...typed, id, amount: newBalance, createdAt },
        ]
      : [typed];
  }
  return {
    ...old,
    device: [{ ...old.device[0], backupName: null, backupVerifier: null }],
    payments: without(
      'applied disputedApplied lowersBalance balanceRevision',
      old.payments,
    ).map(row => ({ ...row, includedIn: [], givenUp: 0, scheduleNumber: 0 })),
    planLines: old.planLines.map(row => {
      const usual = { Food: 'food', Travel: 'travel' }[row.label] ?? null;
      return {
        ...row,
        usual,
        label: usual ? '' : row.label,
        period: 'monthly',
      };
    }),
    reminders: old.reminders.map(row => {
      const { dueDate, respondBy } = old.debts.find(
        ({ id }) => id === row.debtId,
      );
      return {
        ...row,
        id: `${row.id}:${row.kind === 'due' ? dueDate : respondBy}`,
      };
    }),
    statedBalances: old.debts.flatMap(balancesOf),
    statedDisputes: [{ debtId: 'alder', amount: 50000, day: null }],
    debts: without('balanceRevision balanceTypedOn', old.debts).map(debt => ({
      ...debt,
      paid: paidTo(debt),
      settledOn: null,
      typedDueDate: debt.dueDate,
      scheduleNumber: 1,
      agreed: null,
      lastEvidenceNumber: old.evidence.filter(row => row.debtId === debt.id)
        .length,
    })),
    contacts: old.contacts.map(row => ({
      ...row,
      direction: null,
      missed: false,
      theirWords: '',
      checkOn: null,
      evidenceId: null,
    })),
    evidence: without('photoPath', old.evidence).map(row => ({
      ...row,
      number: 1,
      datedOn: new Date(row.createdAt).toLocaleDateString('sv'),
    })),
    attachments: [
      { debtId: 'debt-1', entryId: 'evidence-3', name: 'letter.jpg' },
    ],
    drafts: [{ ...old.drafts[0], id: 'contacts:debt-1:' }],
  };
}
