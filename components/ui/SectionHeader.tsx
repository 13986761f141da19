import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';

interface SectionHeaderProps {
	title: string;
	icon?: IconName;
	/** Shown directly after the title, such as a count. */
	badge?: ReactNode;
	/** Shown at the far end, such as a `TextButton`. */
	action?: ReactNode;
}

export function SectionHeader({ title, icon, badge, action }: SectionHeaderProps): ReactNode {
	return (
		<View className='min-h-10 flex-row items-center gap-2 pb-[5px] pt-[9px]'>
			{icon && <Icon name={icon} color='primary' />}
			<AppText role='heading' variant='subheading' className='shrink'>
				{title}
			</AppText>
			{badge}
			{!!action && <View className='-my-2 ml-auto'>{action}</View>}
		</View>
	);
}
