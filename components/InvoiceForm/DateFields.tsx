import { type ReactNode } from 'react';
import { View } from 'react-native';

import { useController } from 'react-hook-form';

import type { InvoiceFormProps } from '@/components/InvoiceForm/invoiceFormProps';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateField } from '@/components/ui/DateField';
import {
	describePaymentTerm,
	PAYMENT_TERM_DAYS,
	type TermChoices,
} from '@/domain/forms/invoiceTerms';
import { useLayout } from '@/hooks/useLayout';
import { countDaysBetween } from '@/utils/calendar';

interface DateFieldsProps extends InvoiceFormProps {
	onDateChange: (choices: TermChoices) => void;
	onTermChange: (termDays: number) => void;
}

const TERM_CHOICES = PAYMENT_TERM_DAYS.map((dayCount) => ({
	value: dayCount,
	label: describePaymentTerm(dayCount),
}));

export function DateFields({ form, onDateChange, onTermChange }: DateFieldsProps): ReactNode {
	const { control } = form;
	const { isCompact } = useLayout();
	const issueDate = useController({ control, name: 'issueDate' });
	const dueDate = useController({ control, name: 'dueDate' });
	const termDays = countDaysBetween(issueDate.field.value, dueDate.field.value);

	return (
		<>
			<View className={isCompact ? 'gap-3' : 'flex-row gap-2'}>
				<DateField
					label='Issue date'
					value={issueDate.field.value}
					error={issueDate.fieldState.error?.message}
					frameRef={issueDate.field.ref}
					onChange={(date) => onDateChange({ issueDate: date })}
					className={isCompact ? undefined : 'flex-1'}
				/>
				<DateField
					label='Due date'
					value={dueDate.field.value}
					error={dueDate.fieldState.error?.message}
					frameRef={dueDate.field.ref}
					onChange={(date) => onDateChange({ dueDate: date })}
					className={isCompact ? undefined : 'flex-1'}
				/>
			</View>
			<ChoiceChips
				label='Payment terms'
				choices={TERM_CHOICES}
				value={termDays}
				onChange={onTermChange}
			/>
		</>
	);
}
