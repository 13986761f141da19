import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';

const EXAMPLE_COLUMNS = [
	['Client', 'Pine & Post', 'Lumen', 'Northfield'],
	['Number', '0141', '0142', '0143'],
	['Amount', '640.00', '1,250.00', '3,200.00'],
	['Due date', '2027-01-15', '2027-01-28', '2027-02-04'],
];

/** Decorative, so it ignores the font scale. The text below it has the same information. */
export function ExampleSpreadsheet(): ReactNode {
	return (
		<Card aria-hidden className='flex-row overflow-hidden'>
			{EXAMPLE_COLUMNS.map((cells, columnIndex) => (
				<View key={cells[0]} className={clsx('grow border-border', columnIndex > 0 && 'border-l')}>
					{cells.map((cell, rowIndex) => (
						<View
							key={cell}
							className={clsx(
								'items-center border-border px-1 py-2',
								rowIndex === 0 ? 'bg-summary' : 'border-t',
							)}>
							<AppText
								variant={rowIndex === 0 ? 'smallLabel' : 'footnote'}
								color={rowIndex === 0 ? 'onSummary' : 'textMuted'}
								maxFontSizeMultiplier={1}>
								{cell}
							</AppText>
						</View>
					))}
				</View>
			))}
		</Card>
	);
}
