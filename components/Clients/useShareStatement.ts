import { useShowDialog } from '@/context/DialogContext';
import { buildStatementFile, getUnpaidArchivedInvoices } from '@/domain/reports/statement';
import { openPaywall } from '@/hooks/navigation';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { useSharePdf } from '@/hooks/useSharePdf';

interface StatementSharing {
	isBusy: boolean;
	/** Opens the Paywall on Free, and asks first when the statement would omit a debt. */
	shareStatement: () => void;
}

export function useShareStatement(clientId: string): StatementSharing {
	const records = useRecords();
	const context = useQueryContext();
	const showDialog = useShowDialog();
	const { isBusy, sharePdf } = useSharePdf();

	function shareFile(): void {
		sharePdf(
			() => buildStatementFile(records, clientId, context),
			"Couldn't create the statement, try again",
		);
	}

	function shareStatement(): void {
		if (!context.isPro) {
			openPaywall('statement');
			return;
		}
		const [omittedInvoice, ...otherInvoices] = getUnpaidArchivedInvoices(records, clientId);
		if (!omittedInvoice) {
			shareFile();
			return;
		}
		const otherCountText = context.formatter.formatCount(otherInvoices.length, 'other invoice');
		const subject =
			otherInvoices.length === 0
				? `${omittedInvoice.number} is`
				: `${omittedInvoice.number} and ${otherCountText} are`;
		showDialog({
			title: 'Archived invoices are left out',
			message: `${subject} archived and unpaid. The statement's balance won't include that money.`,
			choices: [{ label: 'Share anyway', onPress: shareFile }],
		});
	}

	return { isBusy, shareStatement };
}
