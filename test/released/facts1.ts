// Each fact of version 1's `records.json`, in the form that it has today. This is written apart
// from the app's own upgrade, so that it can check it.
export function factsOf1(old) {
  const without = (name, rows) =>
    rows.map(row =>
      Object.fromEntries(Object.entries(row).filter(([key]) => key !== name)),
    );
  return {
    ...old,
    debts: old.debts.map(debt => ({
      ...debt,
      lastEvidenceNumber: old.evidence.filter(row => row.debtId === debt.id)
        .length,
    })),
    contacts: old.contacts.map(row => ({ ...row, evidenceId: null })),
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
