import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useController } from 'react-hook-form';

import type { InvoiceFormProps } from '@/components/InvoiceForm/invoiceFormProps';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateField } from '@/components/ui/DateField';
import { describePaymentTerm, PAYMENT_TERM_DAYS } from '@/domain/forms/invoiceForm';
import { useLayout } from '@/hooks/useLayout';
import type { IsoDate } from '@/types/records';
import { addCalendarDays, countDaysBetween } from '@/utils/calendar';

interface DateFieldsProps extends InvoiceFormProps {
	isNewInvoice: boolean;
}

const TERM_CHOICES = PAYMENT_TERM_DAYS.map((dayCount) => ({
	value: dayCount,
	label: describePaymentTerm(dayCount),
}));

export function DateFields({ form, isNewInvoice }: DateFieldsProps): ReactNode {
	const { control } = form;
	const { isCompact } = useLayout();
	const issueDate = useController({ control, name: 'issueDate' });
	const dueDate = useController({ control, name: 'dueDate' });
	// A picked or saved dueDate does not change with issueDate. One derived from a term does.
	const [isDueDateFromTerm, setIsDueDateFromTerm] = useState(isNewInvoice);
	const termDays = countDaysBetween(issueDate.field.value, dueDate.field.value);

	function handleIssueDateChange(date: IsoDate): void {
		if (isDueDateFromTerm) dueDate.field.onChange(addCalendarDays(date, termDays));
		issueDate.field.onChange(date);
	}

	function handleDueDateChange(date: IsoDate): void {
		setIsDueDateFromTerm(false);
		dueDate.field.onChange(date);
	}

	function handleTermChange(dayCount: number): void {
		setIsDueDateFromTerm(true);
		dueDate.field.onChange(addCalendarDays(issueDate.field.value, dayCount));
	}

	return (
		<>
			<View className={isCompact ? 'gap-3' : 'flex-row gap-2'}>
				<DateField
					label='Issue date'
					value={issueDate.field.value}
					error={issueDate.fieldState.error?.message}
					onChange={handleIssueDateChange}
					className={isCompact ? undefined : 'flex-1'}
				/>
				<DateField
					label='Due date'
					value={dueDate.field.value}
					error={dueDate.fieldState.error?.message}
					onChange={handleDueDateChange}
					className={isCompact ? undefined : 'flex-1'}
				/>
			</View>
			<ChoiceChips
				label='Payment term'
				choices={TERM_CHOICES}
				value={termDays}
				onChange={handleTermChange}
			/>
		</>
	);
}
