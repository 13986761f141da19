import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SpreadRow } from '@/components/ui/SpreadRow';

interface ReadProgressProps {
	fraction: number;
}

export function ReadProgress({ fraction }: ReadProgressProps): ReactNode {
	const percent = Math.round(fraction * 100);
	return (
		<View
			accessible
			role='progressbar'
			aria-label='Checking rows'
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className='min-h-[52px] justify-center gap-2'>
			<SpreadRow>
				<AppText variant='label'>Checking rows</AppText>
				<AppText variant='amount'>{percent}%</AppText>
			</SpreadRow>
			<ProgressBar value={percent} total={100} color='primary' />
		</View>
	);
}
