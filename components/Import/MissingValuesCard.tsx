import type { ReactNode } from 'react';

import type { AnswerProps } from '@/components/Import/answerProps';
import { Card } from '@/components/ui/Card';
import { CurrencyField } from '@/components/ui/CurrencyField';
import { SelectField } from '@/components/ui/SelectField';
import { describePaymentTerm, PAYMENT_TERM_DAYS } from '@/domain/forms/invoiceTerms';
import { NO_SYMBOL } from '@/domain/import/rows/rowCurrency';
import { useLayout } from '@/hooks/useLayout';

const LONG_TERM_DAYS = [45, 60, 90];
const PAYMENT_TERM_OPTIONS = [...PAYMENT_TERM_DAYS, ...LONG_TERM_DAYS].map((dayCount) => ({
	value: String(dayCount),
	label: describePaymentTerm(dayCount),
}));

/** The currency and the payment term, where the file gives none. Both start at a default. */
export function MissingValuesCard({ questions, options, onChange }: AnswerProps): ReactNode {
	const fieldClassName = useLayout().isCompact ? 'w-full' : 'grow basis-2/5';
	const currencyEntries = Object.entries(questions.currenciesBySymbol);
	if (currencyEntries.length === 0 && !questions.hasMissingDueDates) return null;

	function handleChangeCurrency(symbol: string, currency: string): void {
		onChange({ currenciesBySymbol: { ...options.currenciesBySymbol, [symbol]: currency } });
	}

	return (
		<Card className='flex-row flex-wrap gap-3 p-4'>
			{currencyEntries.map(([symbol, currency]) => (
				<CurrencyField
					key={symbol}
					hint={symbol === NO_SYMBOL ? 'Where the file has none' : `For amounts in ${symbol}`}
					value={currency}
					onChange={(chosenCurrency) => handleChangeCurrency(symbol, chosenCurrency)}
					className={fieldClassName}
				/>
			))}
			{questions.hasMissingDueDates && (
				<SelectField
					label='Payment terms'
					hint="If there's no due date"
					options={PAYMENT_TERM_OPTIONS}
					value={String(options.paymentTermDays)}
					onChange={(dayCount) => onChange({ paymentTermDays: Number(dayCount) })}
					className={fieldClassName}
				/>
			)}
		</Card>
	);
}
