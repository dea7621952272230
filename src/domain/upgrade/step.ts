/** A row that has not been checked. In a damaged database any field may hold anything, or be absent. */
export type LooseRow = Record<string, unknown>;

export type LooseTables = Record<string, LooseRow[]>;

/**
 * One part of an upgrade, which returns the tables that it changes. It never throws and drops no
 * row: one that could not be read before is passed on, and stays unreadable.
 */
export type Step = (tables: LooseTables) => LooseTables;
