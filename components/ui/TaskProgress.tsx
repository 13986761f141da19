import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SpreadRow } from '@/components/ui/SpreadRow';

interface TaskProgressProps {
	label: string;
	fraction: number;
}

/** As high as a `Button`, which it replaces while a long task runs. */
export function TaskProgress({ label, fraction }: TaskProgressProps): ReactNode {
	const percent = Math.round(fraction * 100);
	return (
		<View
			accessible
			role='progressbar'
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className='min-h-[52px] justify-center gap-2'>
			<SpreadRow>
				<AppText variant='label'>{label}</AppText>
				<AppText variant='amount'>{percent}%</AppText>
			</SpreadRow>
			<ProgressBar value={percent} total={100} color='primary' />
		</View>
	);
}
