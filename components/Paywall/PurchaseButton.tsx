import { type ReactNode } from 'react';
import { View } from 'react-native';

import { describeRenewal, PLAN_NAMES } from '@/components/Paywall/planTexts';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useActions } from '@/context/AppContext';
import { type Toast, useToast } from '@/context/ToastContext';
import { useFormatter } from '@/hooks/useAppState';
import { useTask } from '@/hooks/useTask';
import type { Product, PurchaseResult } from '@/services/billing';

interface PurchaseButtonProps {
	product: Product;
}

const RESULT_TOASTS: Record<Exclude<PurchaseResult, 'pending'>, Toast> = {
	purchased: { kind: 'success', message: 'Welcome to Dueward Pro' },
	cancelled: { kind: 'info', message: 'Purchase canceled' },
	failed: { kind: 'error', message: "The purchase didn't go through, try again" },
};

export function PurchaseButton({ product }: PurchaseButtonProps): ReactNode {
	const { purchasePro } = useActions();
	const formatter = useFormatter();
	const { showToast } = useToast();
	const { isBusy, runTask } = useTask();

	async function handlePurchase(): Promise<void> {
		const result = await purchasePro(product.id);
		if (result !== 'pending') showToast(RESULT_TOASTS[result]);
	}

	return (
		<>
			{/* Both stores require the billed amount to be more prominent than the trial. */}
			<View>
				<AppText variant='heading' className='text-center'>
					{`${product.displayPrice} a ${product.period}`}
				</AppText>
				<AppText
					variant='footnote'
					color='textMuted'
					className='text-center'
					maxFontSizeMultiplier={1.3}>
					{describeRenewal(product, formatter)}
				</AppText>
			</View>
			<Button
				label={
					product.trial
						? 'Start free trial'
						: `Buy ${PLAN_NAMES[product.period].toLowerCase()} plan`
				}
				isBusy={isBusy}
				onPress={() => runTask(handlePurchase)}
			/>
		</>
	);
}
