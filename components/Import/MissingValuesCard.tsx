import type { ReactNode } from 'react';

import type { AnswerProps } from '@/components/Import/answerProps';
import { CurrencyField } from '@/components/ui/CurrencyField';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SelectField } from '@/components/ui/SelectField';
import { describePaymentTerm, PAYMENT_TERM_DAYS } from '@/domain/forms/invoiceForm';
import { NO_SYMBOL } from '@/domain/import/rowCurrency';

const LONG_TERM_DAYS = [45, 60, 90];
const PAYMENT_TERM_OPTIONS = [...PAYMENT_TERM_DAYS, ...LONG_TERM_DAYS].map((dayCount) => ({
	value: String(dayCount),
	label: describePaymentTerm(dayCount),
}));

/** The currency and the payment term, where the file gives none. Both start at a default. */
export function MissingValuesCard({ questions, options, onChange }: AnswerProps): ReactNode {
	const currencyEntries = Object.entries(questions.currenciesBySymbol);
	if (currencyEntries.length === 0 && !questions.hasMissingDueDates) return null;

	function handleChangeCurrency(symbol: string, currency: string): void {
		onChange({ currenciesBySymbol: { ...options.currenciesBySymbol, [symbol]: currency } });
	}

	return (
		<RowGroup>
			{currencyEntries.map(([symbol, currency]) => (
				<ListRow
					key={symbol}
					title='Currency'
					subtitle={symbol === NO_SYMBOL ? 'Where the file has none' : `For amounts in ${symbol}`}
					trailing={
						<CurrencyField
							isLabelHidden
							value={currency}
							onChange={(chosenCurrency) => handleChangeCurrency(symbol, chosenCurrency)}
							className='w-36'
						/>
					}
				/>
			))}
			{questions.hasMissingDueDates && (
				<ListRow
					title='Payment term'
					subtitle="Where there's no due date"
					trailing={
						<SelectField
							label='Payment term'
							isLabelHidden
							options={PAYMENT_TERM_OPTIONS}
							value={String(options.paymentTermDays)}
							onChange={(dayCount) => onChange({ paymentTermDays: Number(dayCount) })}
							className='w-36'
						/>
					}
				/>
			)}
		</RowGroup>
	);
}
