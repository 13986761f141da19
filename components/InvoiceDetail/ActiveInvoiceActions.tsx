import type { ReactNode } from 'react';

import { without } from 'es-toolkit/array';

import type { InvoiceSheetRequest } from '@/components/InvoiceSheets/invoiceSheet';
import { Button } from '@/components/ui/Button';
import { type QuietAction, QuietActions } from '@/components/ui/QuietActions';
import { getNextAction, type NextAction } from '@/domain/followUp/nextAction';
import { findOpenPromise } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { openMessage } from '@/hooks/navigation';
import { useQueryContext } from '@/hooks/useAppState';

interface ActiveInvoiceActionsProps {
	invoiceRecords: InvoiceRecords;
	onOpenSheet: (request: InvoiceSheetRequest) => void;
}

export function ActiveInvoiceActions({
	invoiceRecords,
	onOpenSheet,
}: ActiveInvoiceActionsProps): ReactNode {
	const { invoice, promises } = invoiceRecords;
	const nextAction = getNextAction(invoiceRecords, useQueryContext());

	const messageAction: QuietAction = {
		label: 'Prepare follow-up',
		icon: 'email-edit-outline',
		onPress: () => openMessage(invoice.id),
	};
	const promiseAction: QuietAction = {
		label: findOpenPromise(promises) ? 'Edit promise' : 'Record promise',
		icon: 'handshake-outline',
		onPress: () => onOpenSheet({ name: 'promise' }),
	};
	const paymentAction: QuietAction = {
		label: 'Log payment',
		icon: 'cash-plus',
		onPress: () => onOpenSheet({ name: 'payment' }),
	};
	const primaryActions: Partial<Record<NextAction['kind'], QuietAction>> = {
		send_pre_due_note: messageAction,
		send_reminder: messageAction,
		follow_up_promise: messageAction,
		decide: {
			label: "Decide what's next",
			icon: 'sign-direction',
			onPress: () => onOpenSheet({ name: 'whatsNext' }),
		},
	};
	// While no message or decision is due, the invoice waits for its payment.
	const primaryAction = primaryActions[nextAction.kind] ?? paymentAction;
	const otherActions = without([messageAction, promiseAction, paymentAction], primaryAction);

	return (
		<>
			<Button {...primaryAction} />
			<QuietActions actions={otherActions} hasIcons={otherActions.length < 3} />
		</>
	);
}
