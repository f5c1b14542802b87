import { readExcursionExpense, readExpenses } from '../services/expenses/expenses';
import { defineRead } from './readCache';

export const expensesRead = defineRead(['expense'], readExpenses);
export const excursionExpenseRead = defineRead(['expense'], readExcursionExpense);
