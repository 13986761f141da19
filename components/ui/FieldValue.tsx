import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';

interface FieldValueProps {
	text: string;
	icon: IconName;
	isPlaceholder?: boolean;
}

/** The content of a field whose value comes from a picker. */
export function FieldValue({ text, icon, isPlaceholder }: FieldValueProps): ReactNode {
	return (
		<View className='min-h-[46px] flex-row items-center gap-1 px-3'>
			<AppText color={isPlaceholder ? 'textMuted' : 'text'} numberOfLines={1} className='flex-1'>
				{text}
			</AppText>
			<Icon name={icon} />
		</View>
	);
}
