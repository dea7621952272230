import type { Instant } from '../time/days';
import { BUILT_IN_RULES, type Rule } from '../records';

/** A built-in rule's id is its kind, so that it can exist only once. */
export function builtInRules(now: Instant): Rule[] {
  return BUILT_IN_RULES.map(kind => ({
    id: kind,
    kind,
    text: '',
    enabled: true,
    createdAt: now,
  }));
}

/** Built-in rules first. One whose row is lost or unreadable counts as switched on. */
export function withBuiltInRules(stored: readonly Rule[]): Rule[] {
  return [
    ...builtInRules(0).map(
      rule => stored.find(({ kind }) => kind === rule.kind) ?? rule,
    ),
    ...stored.filter(({ kind }) => kind === 'custom'),
  ];
}
