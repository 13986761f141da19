import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeTotalCheck } from '@/components/Import/importTexts';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { LargeAmount } from '@/components/ui/LargeAmount';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { SummaryCard } from '@/components/ui/SummaryCard';
import type { ImportTotal } from '@/domain/import/plan/totals';
import type { TotalCheck } from '@/domain/import/rows/totalCheck';
import { useFormatter } from '@/hooks/useAppState';
import { truncateText } from '@/utils/text';

interface ImportTotalsCardProps {
	/** The first one is the headline. */
	totals: readonly ImportTotal[];
	checks: readonly TotalCheck[];
	fileName?: string;
}

const MAX_FILE_NAME_LENGTH = 40;
/** Keeps the largest amount on one line of a 320-point screen. */
const MAX_AMOUNT_FONT_SCALE = 1.4;

export function ImportTotalsCard({ totals, checks, fileName }: ImportTotalsCardProps): ReactNode {
	const formatter = useFormatter();
	const sourceName = fileName ? truncateText(fileName, MAX_FILE_NAME_LENGTH) : 'what you pasted';

	function renderTotal(total: ImportTotal, index: number): ReactNode {
		const { currency, previousOutstandingMinor, outstandingMinor } = total;
		const amount = formatter.formatMoney(outstandingMinor, currency);
		return (
			<SpreadRow key={currency} className={index > 0 ? 'mt-1' : undefined}>
				{index === 0 ? (
					<LargeAmount text={amount} color='onSummary' />
				) : (
					<AppText variant='amount' color='onSummary' maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}>
						{amount}
					</AppText>
				)}
				{previousOutstandingMinor > 0 && previousOutstandingMinor !== outstandingMinor && (
					<AppText
						variant='caption'
						color='onSummary'
						maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}>
						now {formatter.formatMoney(previousOutstandingMinor, currency)}
					</AppText>
				)}
			</SpreadRow>
		);
	}

	function renderCheck(check: TotalCheck): ReactNode {
		const total = totals.find(({ currency }) => currency === check.currency);
		const isMatch = check.differenceMinor === 0;
		const color = isMatch ? 'successOnSummary' : 'accent';
		return (
			<View key={check.currency} className='mt-1.5 flex-row gap-1.5'>
				<View className='pt-0.5'>
					<Icon name={isMatch ? 'check-decagram' : 'alert'} size={16} color={color} />
				</View>
				<AppText variant='caption' color={color} className='flex-1'>
					{describeTotalCheck(check, total?.outstandingMinor, sourceName, formatter)}
				</AppText>
			</View>
		);
	}

	return (
		<SummaryCard>
			<AppText variant='caption' color='onSummary'>
				Outstanding after this import
			</AppText>
			{totals.map(renderTotal)}
			{checks.map(renderCheck)}
		</SummaryCard>
	);
}
