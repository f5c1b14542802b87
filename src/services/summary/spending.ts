import { type Money, totalsByCurrency } from '../../lib/money/totals';
import { type Database, selectValues } from '../db/database';

/** Every expense in the logbook, summed exactly for each currency. */
export async function readSpending(db: Database): Promise<Money[]> {
  const expenses = await selectValues<string>(db, 'SELECT currency || amount AS value FROM expenses');
  return totalsByCurrency(expenses.map((text) => ({ currency: text.slice(0, 3), amount: text.slice(3) })));
}
