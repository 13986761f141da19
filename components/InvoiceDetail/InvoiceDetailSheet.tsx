import type { ReactNode } from 'react';

import { InvoiceMenuSheet } from '@/components/InvoiceSheets/InvoiceMenuSheet';
import type { InvoiceSheetRequest } from '@/components/InvoiceSheets/invoiceSheet';
import { NoteSheet } from '@/components/InvoiceSheets/NoteSheet';
import { PauseSheet } from '@/components/InvoiceSheets/PauseSheet';
import { PaymentSheet } from '@/components/InvoiceSheets/PaymentSheet';
import { PromiseSheet } from '@/components/InvoiceSheets/PromiseSheet';
import { WriteOffSheet } from '@/components/InvoiceSheets/WriteOffSheet';
import { WhatsNextSheet } from '@/components/WhatsNext/WhatsNextSheet';
import type { InvoiceRecords } from '@/domain/records/recordIndex';

interface InvoiceDetailSheetProps {
	invoiceRecords: InvoiceRecords;
	request: InvoiceSheetRequest;
	/** Called with the sheet that replaces this one, or with undefined to close it. */
	onChange: (request: InvoiceSheetRequest | undefined) => void;
}

export function InvoiceDetailSheet({
	invoiceRecords,
	request,
	onChange,
}: InvoiceDetailSheetProps): ReactNode {
	const sheetProps = { invoiceRecords, onClose: (): void => onChange(undefined) };
	switch (request.name) {
		case 'menu':
			return <InvoiceMenuSheet {...sheetProps} onOpenSheet={onChange} />;
		case 'payment':
			return <PaymentSheet {...sheetProps} paymentId={request.paymentId} />;
		case 'promise':
			return <PromiseSheet {...sheetProps} isCorrection={request.isCorrection} />;
		case 'writeOff':
			return <WriteOffSheet {...sheetProps} />;
		case 'whatsNext':
			return <WhatsNextSheet {...sheetProps} onLogPayment={() => onChange({ name: 'payment' })} />;
		case 'pause':
			return <PauseSheet {...sheetProps} />;
		case 'note':
			return <NoteSheet {...sheetProps} eventId={request.eventId} />;
	}
}
