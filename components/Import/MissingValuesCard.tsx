import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AnswerProps } from '@/components/Import/answerProps';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { CurrencyField } from '@/components/ui/CurrencyField';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { describePaymentTerm, PAYMENT_TERM_DAYS } from '@/domain/forms/invoiceForm';
import { NO_SYMBOL } from '@/domain/import/rowCurrency';

const PAYMENT_TERM_CHOICES = PAYMENT_TERM_DAYS.map((dayCount) => ({
	value: dayCount,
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
					subtitle={symbol === NO_SYMBOL ? 'For amounts without one' : `For amounts in ${symbol}`}
					trailing={
						<CurrencyField
							isLabelHidden
							value={currency}
							onChange={(chosenCurrency) => handleChangeCurrency(symbol, chosenCurrency)}
							className='w-28'
						/>
					}
				/>
			))}
			{questions.hasMissingDueDates && (
				<View className='pb-4'>
					<ListRow title='Payment term' subtitle='For invoices without a due date' />
					<ChoiceChips
						label='Payment term'
						choices={PAYMENT_TERM_CHOICES}
						value={options.paymentTermDays}
						onChange={(paymentTermDays) => onChange({ paymentTermDays })}
					/>
				</View>
			)}
		</RowGroup>
	);
}
