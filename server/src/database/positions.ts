import sql, { raw } from 'sql-template-tag';
import type { Transaction } from './transaction.ts';

/** A table whose rows are cards, ordered by `position` within the group that `groupColumn` names. */
export interface CardTable {
  table: string;
  groupColumn: string;
}

export interface CardDestination {
  cardId: string;
  /** The stage or board column. */
  groupId: string;
  /** The card that is to follow. When absent or no longer in the group, the card goes last. */
  beforeId?: string | null;
}

// Each insertion halves a gap; below this one the group is renumbered before precision runs out.
const MIN_POSITION_GAP = 1e-6;

/** Appends the cards of one group to another, numbering them with consecutive integers. */
export async function moveAllCards(
  transaction: Transaction,
  { table, groupColumn }: CardTable,
  sourceGroupId: string,
  targetGroupId: string,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE ${raw(table)} AS cards
    SET ${raw(groupColumn)} = ${targetGroupId}, position = ranked.position
    FROM (
      SELECT id, row_number() OVER (
        ORDER BY ${raw(groupColumn)} = ${sourceGroupId}, position, id) AS position
      FROM ${raw(table)}
      WHERE ${raw(groupColumn)} IN (${sourceGroupId}, ${targetGroupId})) AS ranked
    WHERE cards.id = ranked.id`);
}

/** The position that puts a card at `destination`. Other cards change only when a gap is used up. */
export async function allocateCardPosition(
  transaction: Transaction,
  cardTable: CardTable,
  destination: CardDestination,
): Promise<number> {
  const { cardId, groupId, beforeId } = destination;
  const cardsInGroup = sql`${raw(cardTable.table)} WHERE ${raw(cardTable.groupColumn)} = ${groupId}`;
  // CASE, because under row-level security a condition with coalesce cannot use the index.
  const { previous, next } = await transaction.queryRow<{
    previous: number | null;
    next: number | null;
  }>(sql`
    SELECT next, (
      SELECT max(position)
      FROM ${cardsInGroup} AND id <> ${cardId}
        AND position < CASE WHEN next IS NULL THEN 'Infinity' ELSE next END) AS previous
    FROM (SELECT (SELECT position FROM ${cardsInGroup} AND id = ${beforeId}) AS next) AS successor`);

  if (next === null) {
    return (previous ?? 0) + 1;
  }
  if (previous === null) {
    return next - 1;
  }
  if (next - previous < MIN_POSITION_GAP) {
    await moveAllCards(transaction, cardTable, groupId, groupId);
    return allocateCardPosition(transaction, cardTable, destination);
  }
  return (previous + next) / 2;
}
