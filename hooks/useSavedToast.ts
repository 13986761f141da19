import { useActions, useServices } from '@/context/AppContext';
import { useToast } from '@/context/ToastContext';
import { ConflictError, FreeLimitError } from '@/domain/errors';
import { FREE_ACTIVE_INVOICE_LIMIT } from '@/domain/invoices/limits';
import { findChangedInvoice, type RecordChange } from '@/domain/records/undo';
import { describeUnexpectedError } from '@/hooks/errorMessages';

/** Returns a function that confirms a save. With `undoableChange`, its toast offers Undo. */
export function useSavedToast(): (message: string, undoableChange?: RecordChange) => void {
	const actions = useActions();
	const { logger } = useServices();
	const { showToast } = useToast();

	async function undoChange(change: RecordChange): Promise<void> {
		try {
			await actions.undoChange(change);
			showToast({ kind: 'info', message: 'Undone' });
		} catch (error) {
			if (error instanceof ConflictError) {
				showToast({ kind: 'error', message: "Can't undo: the invoice has changed since" });
			} else if (error instanceof FreeLimitError) {
				const message = `Can't undo: Free allows ${FREE_ACTIVE_INVOICE_LIMIT} active invoices`;
				showToast({ kind: 'error', message });
			} else {
				logger.logError('undoChange', error);
				const onUndo = (): void => void undoChange(change);
				showToast({ kind: 'error', message: describeUnexpectedError(error), onUndo });
			}
		}
	}

	return (message, undoableChange) => {
		const onUndo = undoableChange && ((): void => void undoChange(undoableChange));
		const invoiceNumber = undoableChange && findChangedInvoice(undoableChange)?.number;
		showToast({ kind: 'success', message, invoiceNumber, onUndo });
	};
}
