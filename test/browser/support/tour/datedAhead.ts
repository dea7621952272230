import { insert } from '../../../../src/domain/records';
import { aDecision } from '../../../support/records';
import { FULL } from './record';

/** With a decision that was saved while the phone's clock was three years ahead. */
export const DATED_AHEAD = [
  ...FULL.record,
  insert(
    'decisions',
    aDecision(
      { id: 'alder' },
      { id: 'ahead', createdAt: Date.parse('2030-03-08T12:00Z') },
    ),
  ),
];
