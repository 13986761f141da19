import { buildClient, buildInvoice } from '@/__tests__/support/builders';
import type { RecordInput } from '@/dev/recordInput';
import { addCalendarDays } from '@/utils/calendar';

/** On 2027-01-08, the Queue lists these invoices in the order of their numbers, from INV-0101. */
export function buildQueueRecords(dueCount: number, upcomingCount: number): RecordInput {
	const dueDates = [
		...Array.from({ length: dueCount }, (_item, index) => addCalendarDays('2026-12-19', index)),
		...Array.from({ length: upcomingCount }, (_item, index) =>
			addCalendarDays('2027-01-20', index),
		),
	];
	return {
		clients: [buildClient()],
		invoices: dueDates.map((dueDate, index) =>
			buildInvoice({
				id: `invoice-${index}`,
				number: `INV-0${101 + index}`,
				dueDate,
				createdAt: '2026-12-18T09:00:00Z',
			}),
		),
	};
}
