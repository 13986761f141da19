import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Controller, useWatch } from 'react-hook-form';

import type { InvoiceFormProps } from '@/components/InvoiceForm/invoiceFormProps';
import { AppText } from '@/components/ui/AppText';
import { CurrencyField } from '@/components/ui/CurrencyField';
import { FormAmountField } from '@/components/ui/FormAmountField';
import { useLayout } from '@/hooks/useLayout';

interface AmountFieldsProps extends InvoiceFormProps {
	isCurrencyLocked: boolean;
	onCurrencyChange: (currency: string) => void;
}

export function AmountFields({
	form,
	isCurrencyLocked,
	onCurrencyChange,
}: AmountFieldsProps): ReactNode {
	const { isCompact } = useLayout();
	const currency = useWatch({ control: form.control, name: 'currency' });
	return (
		<View className='gap-1.5'>
			<View className={isCompact ? 'gap-3' : 'flex-row gap-2'}>
				<FormAmountField
					control={form.control}
					name='amount'
					label='Amount'
					currency={currency}
					trailing={null}
					className={isCompact ? undefined : 'flex-1'}
				/>
				<Controller
					control={form.control}
					name='currency'
					render={({ field, fieldState }) => (
						<CurrencyField
							value={field.value}
							error={fieldState.error?.message}
							isDisabled={isCurrencyLocked}
							frameRef={field.ref}
							onChange={onCurrencyChange}
							className={isCompact ? undefined : 'w-28'}
						/>
					)}
				/>
			</View>
			{isCurrencyLocked && (
				<AppText variant='footnote' color='textMuted'>
					The currency is fixed once there is a payment or a promised amount.
				</AppText>
			)}
		</View>
	);
}
