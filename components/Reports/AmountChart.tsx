import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BarChart } from 'react-native-chart-kit/v2';

import { AmountLine } from '@/components/Reports/AmountLine';
import { type BarVariant, ChartBar } from '@/components/Reports/ChartBar';
import { usePalette } from '@/context/ThemeContext';
import { useQueryContext } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';
import { toCompactText } from '@/utils/money';
import { FONT_FAMILIES } from '@/utils/theme';

interface ChartPeriod {
	/** Unique within the chart. */
	axisLabel: string;
	/** The unabbreviated name, for screen readers and large text. */
	label: string;
	amountMinor: number;
}

interface AmountChartProps {
	/** Names the chart for screen readers. */
	title: string;
	periods: readonly ChartPeriod[];
	currency: string;
	getBarVariant: (index: number) => BarVariant;
}

const CHART_HEIGHT = 132;
/** The mean width of a date's characters, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.55;

/** Returns the font size at which the longest label, such as `15 de jan.`, fits below its bar. */
function getMaxLabelSize(periods: readonly ChartPeriod[], chartWidth: number): number {
	const maxLength = Math.max(...periods.map(({ axisLabel }) => axisLabel.length));
	return chartWidth / periods.length / (maxLength * CHARACTER_WIDTH_RATIO);
}

/** With large text, whose labels cannot fit below the bars, it lists the amounts instead. */
export function AmountChart({
	title,
	periods,
	currency,
	getBarVariant,
}: AmountChartProps): ReactNode {
	const palette = usePalette();
	const { formatter, locale } = useQueryContext();
	const { isCompact, isTextLarge } = useLayout();
	const [width, setWidth] = useState(0);

	if (isTextLarge) {
		return (
			<View className='mt-3'>
				{periods.map(({ label, amountMinor }) => (
					<AmountLine key={label} label={label} amountMinor={amountMinor} currency={currency} />
				))}
			</View>
		);
	}

	const maxAmountMinor = Math.max(1, ...periods.map(({ amountMinor }) => amountMinor));
	const axisLabelSize = Math.min(isCompact ? 12 : 13, getMaxLabelSize(periods, width));
	const description = periods
		.map(({ label, amountMinor }) => `${label} ${formatter.formatMoney(amountMinor, currency)}`)
		.join(', ');
	return (
		<View
			accessible
			role='img'
			aria-label={`${title}: ${description}`}
			// The negative margins cancel BarChart's fixed padding.
			className='-mb-2.5 -ml-2.5 -mr-3.5 mt-3'
			style={{ height: CHART_HEIGHT }}
			onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
			{width > 0 && (
				<View aria-hidden className='absolute'>
					<BarChart
						data={periods.map(({ axisLabel, amountMinor }) => ({ axisLabel, amountMinor }))}
						xKey='axisLabel'
						yKey='amountMinor'
						yDomain={[0, maxAmountMinor]}
						width={width}
						height={CHART_HEIGHT}
						barWidthRatio={0.86}
						labelStrategy='show'
						showYAxisLabels={false}
						// Hidden labels still reserve their width.
						formatYLabel={() => ''}
						showHorizontalGridLines={false}
						theme={{
							background: 'transparent',
							plotBackground: 'transparent',
							mutedText: palette.textMuted,
							typography: { fontFamily: FONT_FAMILIES.regular, axisLabelSize },
						}}
						renderBar={({ bar }) => (
							<ChartBar
								key={currency}
								bar={bar}
								valueText={toCompactText(bar.value, currency, locale.decimalSeparator)}
								variant={getBarVariant(bar.dataIndex)}
							/>
						)}
					/>
				</View>
			)}
		</View>
	);
}
