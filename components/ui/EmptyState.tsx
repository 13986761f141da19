import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import type { Tone } from '@/utils/theme';

interface EmptyStateProps {
	title: string;
	message: string;
	icon?: IconName;
	tone?: Tone;
	illustration?: ReactNode;
	/** Buttons for the next action. */
	children?: ReactNode;
}

export function EmptyState({
	title,
	message,
	icon,
	tone,
	illustration,
	children,
}: EmptyStateProps): ReactNode {
	return (
		<View className='grow items-center justify-center py-6'>
			{illustration}
			{icon && <IconTile icon={icon} tone={tone} isLarge />}
			<AppText role='heading' variant='title' className='mt-6 text-center'>
				{title}
			</AppText>
			<AppText color='textMuted' className='mt-2 max-w-[340px] px-2 text-center'>
				{message}
			</AppText>
			<View className='mt-6 w-full max-w-[400px] gap-2'>{children}</View>
		</View>
	);
}
