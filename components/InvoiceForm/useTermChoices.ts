import { useState } from 'react';

import { pick } from 'es-toolkit/object';

import type { InvoiceFormProps } from '@/components/InvoiceForm/invoiceFormProps';
import {
	choosePaymentTerm,
	resolveInvoiceTerms,
	type TermChoices,
} from '@/domain/forms/invoiceTerms';
import { useQueryContext, useRecords } from '@/hooks/useAppState';

interface TermControls {
	/** Records the user's choices, and rewrites the dates and the currency for the current client. */
	applyChoices: (newChoices?: TermChoices) => void;
	applyPaymentTerm: (termDays: number) => void;
}

const TERM_FIELDS = ['issueDate', 'dueDate', 'currency'] as const;

export function useTermChoices(
	form: InvoiceFormProps['form'],
	isNewInvoice: boolean,
): TermControls {
	const records = useRecords();
	const { today } = useQueryContext();
	const [choices, setChoices] = useState<TermChoices>(() =>
		isNewInvoice ? {} : pick(form.getValues(), TERM_FIELDS),
	);

	function applyChoices(newChoices?: TermChoices): void {
		const nextChoices = { ...choices, ...newChoices };
		const clientId = form.getValues('isNewClient') ? undefined : form.getValues('clientId');
		const terms = resolveInvoiceTerms(records, clientId, nextChoices, today);
		setChoices(nextChoices);
		for (const name of TERM_FIELDS) form.setValue(name, terms[name], { shouldDirty: true });
	}

	return {
		applyChoices,
		applyPaymentTerm: (termDays) => applyChoices(choosePaymentTerm(choices, termDays, today)),
	};
}
