import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';
import { router } from 'expo-router';

import { AGING_COLORS } from '@/components/Reports/agingColors';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/context/ThemeContext';
import type { AgingBucket } from '@/domain/reports/aging';
import { useFormatter } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';

interface AgingRowProps {
	bucket: AgingBucket;
	currency: string;
}

export function AgingRow({ bucket, currency }: AgingRowProps): ReactNode {
	const { id, label, balances, outstandingMinor } = bucket;
	const palette = usePalette();
	const { formatMoney, formatCount } = useFormatter();
	const { isCompact, isTextLarge } = useLayout();
	const hasInvoices = balances.length > 0;
	const amount = formatMoney(outstandingMinor, currency);
	const countText = formatCount(balances.length, 'invoice');
	const textColor = hasInvoices ? 'text' : 'textMuted';

	function handlePress(): void {
		router.navigate({ pathname: '/reports/aging', params: { currency, bucket: id } });
	}

	const content = (
		<View className='min-h-11 flex-row items-center border-t border-border py-1.5'>
			<View
				className='mr-2 h-2.5 w-2.5 rounded-[3px]'
				style={{ backgroundColor: palette[AGING_COLORS[id]] }}
			/>
			<SpreadRow className='flex-1'>
				<View
					className={clsx(
						isTextLarge ? 'w-full' : 'grow',
						!isCompact && 'flex-row items-center justify-between gap-2',
					)}>
					<AppText variant='caption' color={textColor}>
						{label}
					</AppText>
					{hasInvoices && (
						<AppText variant='footnote' color='textMuted'>
							{countText}
						</AppText>
					)}
				</View>
				<View className={clsx('max-w-full', !isTextLarge && 'ml-auto min-w-20 items-end')}>
					<AppText variant={hasInvoices ? 'smallLabel' : 'caption'} color={textColor}>
						{amount}
					</AppText>
				</View>
			</SpreadRow>
			<View className='-mr-1 w-7 items-end'>
				{hasInvoices && <Icon name='chevron-right' size={20} color='textMuted' />}
			</View>
		</View>
	);

	if (!hasInvoices) {
		return (
			<View accessible role='group' aria-label={`${label}: ${amount}`}>
				{content}
			</View>
		);
	}
	return (
		<Touchable
			role='button'
			aria-label={`${label}, ${countText}: ${amount}`}
			onPress={handlePress}
			className='active:opacity-60'>
			{content}
		</Touchable>
	);
}
