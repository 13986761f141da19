import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/App/NotFoundScreen';
import { InvoiceEditor } from '@/components/InvoiceForm/InvoiceEditor';
import { getInvoiceValues } from '@/domain/forms/invoiceForm';
import { isCurrencyLocked } from '@/domain/invoices/invoiceValidation';
import { useQueryContext } from '@/hooks/useAppState';
import { useInvoiceRecords } from '@/hooks/useInvoiceRecords';

interface EditInvoiceScreenProps {
	invoiceId: string;
}

export function EditInvoiceScreen({ invoiceId }: EditInvoiceScreenProps): ReactNode {
	const invoiceRecords = useInvoiceRecords(invoiceId);
	const context = useQueryContext();
	if (!invoiceRecords) return <NotFoundScreen subject='invoice' />;

	return (
		<InvoiceEditor
			invoiceId={invoiceId}
			defaultValues={getInvoiceValues(invoiceRecords.invoice, context)}
			isCurrencyLocked={isCurrencyLocked(invoiceRecords)}
		/>
	);
}
