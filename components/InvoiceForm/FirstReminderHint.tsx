import type { ReactNode } from 'react';

import { useWatch } from 'react-hook-form';

import type { InvoiceFormProps } from '@/components/InvoiceForm/invoiceFormProps';
import { Banner } from '@/components/ui/Banner';
import { getStepDate } from '@/domain/followUp/sequence';
import { useQueryContext } from '@/hooks/useAppState';

export function FirstReminderHint({ form }: InvoiceFormProps): ReactNode {
	const { today, schedule, formatter } = useQueryContext();
	const date = getStepDate(useWatch({ control: form.control, name: 'dueDate' }), 1, schedule);
	const message =
		date <= today
			? "It's already overdue, so the first reminder is due today"
			: `If it's unpaid, the first reminder is due ${formatter.formatShortDate(date)}`;
	return <Banner icon='calendar-clock-outline' message={message} />;
}
