import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

interface SectionHeaderProps {
	title: string;
	/** Shown directly after the title, such as a count. */
	badge?: ReactNode;
	/** Shown at the far end, such as a `TextButton`. */
	action?: ReactNode;
}

export function SectionHeader({ title, badge, action }: SectionHeaderProps): ReactNode {
	return (
		<View className='min-h-10 flex-row items-center gap-2 pb-[5px] pt-[9px]'>
			<AppText role='heading' variant='subheading' className='shrink'>
				{title}
			</AppText>
			{badge}
			{!!action && <View className='-my-2 ml-auto'>{action}</View>}
		</View>
	);
}
