import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { Touchable } from '@/components/ui/Touchable';
import type { CurrencyTotal } from '@/domain/invoices/balance';
import { useFormatter } from '@/hooks/useAppState';
import type { ColorToken } from '@/utils/theme';

interface AmountBarProps {
	label: string;
	amountMinor: number;
	/** The bar shows `amountMinor` as a part of this outstanding total. */
	total: CurrencyTotal;
	color: ColorToken;
	onPress?: () => void;
}

export function AmountBar({
	label,
	amountMinor,
	total,
	color,
	onPress,
}: AmountBarProps): ReactNode {
	const amount = useFormatter().formatMoney(amountMinor, total.currency);
	const accessibilityLabel = `${label}: ${amount}`;
	const content = (
		<View className='min-h-11 justify-center gap-1 py-1.5'>
			<SpreadRow>
				<View className='flex-row items-center'>
					<AppText variant='caption' className='shrink'>
						{label}
					</AppText>
					{onPress && <Icon name='chevron-right' size={18} color='textMuted' />}
				</View>
				<AppText variant='smallLabel' color={amountMinor > 0 ? 'text' : 'textMuted'}>
					{amount}
				</AppText>
			</SpreadRow>
			<ProgressBar value={amountMinor} total={total.outstandingMinor} color={color} />
		</View>
	);

	if (!onPress) {
		return (
			<View accessible role='group' aria-label={accessibilityLabel}>
				{content}
			</View>
		);
	}
	return (
		<Touchable
			role='button'
			aria-label={accessibilityLabel}
			onPress={onPress}
			className='active:opacity-60'>
			{content}
		</Touchable>
	);
}
