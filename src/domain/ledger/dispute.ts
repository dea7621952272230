// Works out the disputed portion. It follows the order of recording, not the dates, because each
// answer about it was given for the figures that the user saw at the time.
import type { DisputeAnswer, Minor, StatedDispute } from '../records';
import type { LedgerLine } from './lines';

/** What one payment or credit does to the disputed portion. */
export interface Reach {
  /** The disputed portion before it. */
  disputed: Minor;
  /** How much of that it covers. */
  reach: Minor;
  givenUp: Minor;
}

export interface Dispute {
  /** The latest stated disputed portion. */
  stated: StatedDispute | undefined;
  /** What is left of it. */
  portion: Minor;
  /** What is left of the disputed charges that it does not include. */
  charges: Minor;
  /** By the id of each payment or credit that met a dispute. */
  reaches: Map<string, Reach>;
}

const owed = (balance: number | null): Minor => Math.max(0, balance ?? 0);

/** A credit may be for any part of the debt. A payment covers the undisputed part first. */
function reachOf(
  line: LedgerLine,
  amount: Minor,
  disputed: Minor,
  end: LedgerLine,
): Minor {
  if (line.item.table === 'credits') {
    return Math.min(amount, disputed);
  }
  const taken = owed(line.before) - owed(line.balance);
  return end.balance === null
    ? 0
    : Math.min(taken, owed(disputed - owed(end.balance)));
}

/** Never more than the user gave up, nor so much that less is left than they still disputed. */
function givenUpBy(
  answer: DisputeAnswer,
  disputed: Minor,
  reach: Minor,
): Minor {
  return Math.min(
    answer.givenUp,
    owed(disputed - answer.stillDisputed),
    reach < answer.reached ? reach : Infinity,
  );
}

export function disputeOf(lines: readonly LedgerLine[]): Dispute {
  const dispute: Dispute = {
    stated: undefined,
    portion: 0,
    charges: 0,
    reaches: new Map(),
  };
  const statedIds = new Set(
    lines
      .filter(({ item }) => item.table === 'statedDisputes')
      .map(({ item }) => item.entry.id),
  );
  const recorded = lines
    .map((line, index) => ({ line, index }))
    .sort((a, b) => a.line.item.entry.sequence - b.line.item.entry.sequence);

  let statedAt = -1;
  // The last line among those recorded so far.
  let end = 0;
  for (const { line, index } of recorded) {
    const { table, entry } = line.item;
    const disputed = dispute.portion + dispute.charges;
    end = Math.max(end, index);
    if (table === 'statedDisputes' && index > statedAt) {
      statedAt = index;
      dispute.stated = entry;
      dispute.portion = entry.amount;
    } else if (table === 'charges' && entry.disputed) {
      const included = entry.includedIn.some(id => statedIds.has(id));
      dispute.charges += included ? 0 : entry.amount;
    } else if ((table === 'payments' || table === 'credits') && disputed > 0) {
      const reach = reachOf(line, entry.amount, disputed, lines[end]);
      const givenUp = givenUpBy(entry, disputed, reach);
      const offCharges = Math.min(givenUp, dispute.charges);
      dispute.charges -= offCharges;
      dispute.portion -= givenUp - offCharges;
      dispute.reaches.set(entry.id, { disputed, reach, givenUp });
    }
  }
  return dispute;
}
