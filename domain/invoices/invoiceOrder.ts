import { partition } from 'es-toolkit/array';

import type { Invoice } from '@/types/records';
import { compareDates } from '@/utils/calendar';
import { memoizeByReference } from '@/utils/memoize';

/** Orders active invoices first, oldest due date first, then the others, newest first. */
export const sortInvoices = memoizeByReference((invoices: readonly Invoice[]): Invoice[] => {
	const oldestFirst = [...invoices].sort((first, second) =>
		compareDates(first.dueDate, second.dueDate),
	);
	const [activeInvoices, otherInvoices] = partition(
		oldestFirst,
		({ status }) => status === 'active',
	);
	return [...activeInvoices, ...otherInvoices.reverse()];
});
