import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';

import { AppText } from '@/components/ui/AppText';
import { useLayout } from '@/hooks/useLayout';

interface DraftRowProps {
	label: string;
	children: ReactNode;
}

/** A labelled line such as To or Subject. With large text, the label goes above the value. */
export function DraftRow({ label, children }: DraftRowProps): ReactNode {
	const { isTextLarge } = useLayout();
	return (
		<View className={clsx(!isTextLarge && 'flex-row gap-2')}>
			<AppText variant='caption' color='textMuted' className='min-w-[52px] pt-3'>
				{label}
			</AppText>
			<View className={clsx('flex-row items-center gap-2', !isTextLarge && 'flex-1')}>
				{children}
			</View>
		</View>
	);
}
