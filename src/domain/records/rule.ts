import type { Instant } from '../time/days';
import * as is from './shape';
import type { Shape } from './shape';

export const BUILT_IN_RULES = [
  'housing',
  'pressure',
  'disputed',
  'newDebt',
] as const;
export type BuiltInRule = (typeof BUILT_IN_RULES)[number];

export interface Rule {
  id: string;
  kind: BuiltInRule | 'custom';
  /** Empty for a built-in rule, whose words follow the language. */
  text: string;
  enabled: boolean;
  createdAt: Instant;
}

export const ruleShape: Shape<Rule> = {
  id: is.id,
  kind: is.oneOf([...BUILT_IN_RULES, 'custom']),
  text: is.text,
  enabled: is.flag,
  createdAt: is.instant,
};
