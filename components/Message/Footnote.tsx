import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';

interface FootnoteProps {
	icon: IconName;
	text: string;
}

export function Footnote({ icon, text }: FootnoteProps): ReactNode {
	return (
		<View className='flex-row gap-2'>
			<Icon name={icon} size={18} color='textMuted' />
			<AppText variant='footnote' color='textMuted' className='flex-1'>
				{text}
			</AppText>
		</View>
	);
}
