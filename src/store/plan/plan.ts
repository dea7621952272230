import { v4 as uuid } from 'uuid';
import { dropDraft } from '@/domain/forms/drafts';
import { budgetOf, planLinesOf, type Budget } from '@/domain/plan/budget';
import {
  differ,
  insert,
  remove,
  type PlanLine,
  type Rows,
} from '@/domain/records';
import { queued, type Thunk } from '../job';

export const readPlan = (): Thunk<Rows<PlanLine>> =>
  queued(({ services }) => services.repository.read('planLines'));

/** Replaces the lines that can be read. An unreadable one stays in the file. */
export const savePlan = (budget: Budget): Thunk =>
  queued(async ({ services, write }) => {
    const { records } = await services.repository.read('planLines');
    if (differ(budgetOf(records), budget)) {
      await write([
        ...records.map(({ id }) => remove('planLines', id)),
        ...planLinesOf(budget, uuid).map(line => insert('planLines', line)),
        dropDraft({ form: 'plan' }),
      ]);
    }
  });
