import { useShowDialog } from '@/context/DialogContext';
import { findKeepablePromise } from '@/domain/promises/promiseState';
import { getInvoiceRecords } from '@/domain/records/recordIndex';
import { useMarkPromisesKept } from '@/hooks/useMarkPromisesKept';
import type { RecordCollections } from '@/types/records';

/** Returns a function to call after a payment. It asks only if a promised amount is now covered. */
export function useKeptPromiseOffer(): (records: RecordCollections, invoiceIds: string[]) => void {
	const markPromisesKept = useMarkPromisesKept();
	const showDialog = useShowDialog();

	return (records, invoiceIds) => {
		const coveredInvoices = invoiceIds
			.map((invoiceId) => getInvoiceRecords(records, invoiceId))
			.filter(findKeepablePromise)
			.map(({ invoice }) => invoice);
		if (coveredInvoices.length === 0) return;

		const numbers = coveredInvoices.map(({ number }) => number).join(', ');
		showDialog({
			title: 'The promised amount is paid',
			message: `Once the promise is marked as kept, follow-ups resume for the rest of ${numbers}.`,
			choices: [
				{
					label: 'Mark promise kept',
					onPress: () => markPromisesKept(coveredInvoices.map(({ id }) => id)),
				},
			],
			cancelLabel: 'Not now',
		});
	};
}
