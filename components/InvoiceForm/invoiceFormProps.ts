import type { UseFormReturn } from 'react-hook-form';

import type { InvoiceFormValues } from '@/domain/forms/invoiceForm';
import type { InvoiceInput } from '@/domain/invoices/invoiceValidation';

export interface InvoiceFormProps {
	form: UseFormReturn<InvoiceFormValues, unknown, InvoiceInput>;
}
