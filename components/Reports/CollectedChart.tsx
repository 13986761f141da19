import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { usePalette } from '@/context/ThemeContext';
import type { CollectedMonth } from '@/domain/reports/reports';
import { useFormatter } from '@/hooks/useAppState';
import { FONT_FAMILIES } from '@/utils/theme';

interface CollectedChartProps {
	months: CollectedMonth[];
	currency: string;
}

const CHART_HEIGHT = 140;
/** A month without payments still shows where its bar would be. */
const MIN_BAR_HEIGHT = 3;

export function CollectedChart({ months, currency }: CollectedChartProps): ReactNode {
	const palette = usePalette();
	const { formatMonth, formatMoney } = useFormatter();
	const [width, setWidth] = useState(0);
	const data = months.map(({ startDate, amountMinor }) => ({
		month: formatMonth(startDate),
		amountMinor,
	}));
	const maxAmountMinor = Math.max(1, ...months.map(({ amountMinor }) => amountMinor));
	const description = data
		.map(({ month, amountMinor }) => `${month} ${formatMoney(amountMinor, currency)}`)
		.join(', ');

	return (
		<View
			accessible
			role='img'
			aria-label={`Collected by month: ${description}`}
			style={{ height: CHART_HEIGHT }}
			onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
			{width > 0 && (
				<View aria-hidden className='absolute'>
					<BarChart
						data={data}
						xKey='month'
						yKey='amountMinor'
						yDomain={[0, maxAmountMinor]}
						width={width}
						height={CHART_HEIGHT}
						barWidthRatio={0.9}
						labelStrategy='show'
						showYAxisLabels={false}
						// Hidden labels still reserve their width.
						formatYLabel={() => ''}
						showHorizontalGridLines={false}
						theme={{
							background: palette.surface,
							plotBackground: palette.surface,
							mutedText: palette.textMuted,
							typography: { fontFamily: FONT_FAMILIES.regular, axisLabelSize: 13 },
						}}
						renderBar={({ bar }) => {
							const height = Math.max(bar.height, MIN_BAR_HEIGHT);
							const isCurrentMonth = bar.dataIndex === months.length - 1;
							return (
								<Rect
									x={bar.x}
									y={bar.y + bar.height - height}
									width={bar.width}
									height={height}
									rx={Math.min(6, height / 2)}
									fill={isCurrentMonth ? palette.accent : palette.primary}
								/>
							);
						}}
					/>
				</View>
			)}
		</View>
	);
}
