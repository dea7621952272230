import { v4 as uuid } from 'uuid';
import { dropDraft, type DraftKey } from '@/domain/forms/drafts';
import { logFailure } from '@/helper/log';
import { insert, put, remove, update, type Rule } from '@/domain/records';
import { loaded } from '../actions';
import { queued, type Job, type Thunk } from '../job';

export const ruleDraft = (ruleId?: string): DraftKey => ({
  form: 'rule',
  entryId: ruleId,
});

export const addRule = (text: string, draft = ruleDraft()): Thunk =>
  queued(({ write, now }) =>
    write([
      insert('rules', {
        id: uuid(),
        kind: 'custom',
        text,
        enabled: true,
        createdAt: now,
      }),
      dropDraft(draft),
    ]),
  );

export const editRule = (ruleId: string, text: string): Thunk =>
  queued(({ write }) =>
    write([update('rules', ruleId, { text }), dropDraft(ruleDraft(ruleId))]),
  );

export const deleteRule = (ruleId: string): Thunk =>
  queued(({ write }) =>
    write([remove('rules', ruleId), dropDraft(ruleDraft(ruleId))]),
  );

async function rereadRules({
  services,
  dispatch,
  getState,
}: Job): Promise<void> {
  const rules = await services.repository.read('rules');
  dispatch(loaded({ ...getState().records, rules }));
}

export const switchRule = (rule: Rule, enabled: boolean): Thunk =>
  queued(async job => {
    const { records } = job.getState().records.rules;
    if (rule.kind === 'custom' || records.some(({ id }) => id === rule.id)) {
      await job.write([update('rules', rule.id, { enabled })]);
    } else {
      // A built-in rule's row was lost or unreadable. Writing it anew may lower the unreadable count.
      await job.write([put('rules', { ...rule, enabled, createdAt: job.now })]);
      await rereadRules(job).catch(logFailure('rules.read'));
    }
  });
