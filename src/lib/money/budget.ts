import { type Amount, fromMinorUnits, toMinorUnits } from './amounts';
import { type Money, totalsByCurrency } from './totals';

/** How spending stands against a budget. */
interface Balance {
  budget: Amount;
  /** Exactly on budget is not over. */
  isOver: boolean;
  /** What is left, or how far over. Never negative. */
  difference: Amount;
  /** The part of the budget that is spent, from 0 to 1. */
  share: number;
}

interface Spending {
  /** In the budget's currency. */
  spent: Amount;
  balance: Balance | null;
  otherCurrencies: Money[];
}

function balanceOf(spent: Amount, budget: Amount, currency: string): Balance {
  const limit = toMinorUnits(budget, currency);
  const left = limit - toMinorUnits(spent, currency);
  const isOver = left < 0n;
  return {
    budget,
    isOver,
    difference: fromMinorUnits(isOver ? -left : left, currency),
    share: isOver ? 1 : left >= limit ? 0 : 1 - Number(left) / Number(limit),
  };
}

export function spendingOf(
  expenses: Iterable<Money>,
  { budgetAmount, budgetCurrency }: { budgetAmount: Amount | null; budgetCurrency: string },
): Spending {
  const totals = totalsByCurrency(expenses);
  const spent =
    totals.find(({ currency }) => currency === budgetCurrency)?.amount ?? fromMinorUnits(0n, budgetCurrency);
  return {
    spent,
    balance: budgetAmount === null ? null : balanceOf(spent, budgetAmount, budgetCurrency),
    otherCurrencies: totals.filter(({ currency }) => currency !== budgetCurrency),
  };
}
