import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';

import { usePalette } from '@/context/ThemeContext';
import type { ColorToken } from '@/utils/theme';

interface ProgressBarProps {
	value: number;
	total: number;
	color: ColorToken;
	trackClassName?: string;
}

/** Keeps a small non-zero value visible. */
const MIN_FILLED_PERCENT = 2.5;

/** Decorative: the values are always in the text beside it. */
export function ProgressBar({
	value,
	total,
	color,
	trackClassName = 'bg-surfaceMuted',
}: ProgressBarProps): ReactNode {
	const palette = usePalette();
	const filledPercent = value > 0 ? Math.max(MIN_FILLED_PERCENT, (100 * value) / total) : 0;
	return (
		<View aria-hidden className='h-2 overflow-hidden rounded-full'>
			<View className={clsx('absolute inset-0', trackClassName)} />
			<View
				className='h-2 rounded-full'
				style={{ width: `${filledPercent}%`, backgroundColor: palette[color] }}
			/>
		</View>
	);
}
