import { v4 as uuid } from 'uuid';
import { dropDraft } from '@/domain/forms/drafts';
import type { EvidenceDetails } from '@/domain/evidence/form';
import { unlinking } from '@/domain/evidence/links';
import {
  insert,
  update,
  type EntryTable,
  type Evidence,
} from '@/domain/records';
import { attaching, removing } from '../entries';
import { currentDebt, queued, type Thunk } from '../job';
import { historyOf } from '../loadHistory';

/** Resolves with the new item's id. */
export const addEvidence = (
  debtId: string,
  { files, ...details }: EvidenceDetails,
): Thunk<string> =>
  queued(async job => {
    const number = currentDebt(job, debtId).lastEvidenceNumber + 1;
    const evidence = {
      ...details,
      id: uuid(),
      debtId,
      number,
      createdAt: job.now,
    };
    await job.write([
      update('debts', debtId, { lastEvidenceNumber: number }),
      insert('evidence', evidence),
      ...(await attaching(job, evidence, files)),
      dropDraft({ form: 'evidence', debtId }),
    ]);
    return evidence.id;
  });

export const editEvidence = (
  evidence: Evidence,
  { files, ...typed }: Partial<EvidenceDetails>,
): Thunk =>
  queued(async job => {
    const { id, debtId } = evidence;
    const changes = [dropDraft({ form: 'evidence', debtId, entryId: id })];
    if (Object.keys(typed).length > 0) {
      changes.push(update('evidence', id, typed));
    }
    if (files) {
      changes.push(...(await attaching(job, evidence, files)));
    }
    await job.write(changes);
  });

/** For an entry that is saved already. */
export const linkEvidence = (
  table: EntryTable,
  entryId: string,
  evidenceId: string,
): Thunk => queued(job => job.write([update(table, entryId, { evidenceId })]));

export const deleteEvidence = (evidence: Evidence): Thunk =>
  queued(async job => {
    const history = await historyOf(job, evidence.debtId);
    const { drafts } = job.getState().records;
    await job.write([
      ...unlinking(evidence.id, history, drafts.records),
      ...(await removing(job, 'evidence', evidence)),
    ]);
  });
