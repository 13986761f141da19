import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getInitials } from '@/utils/initials';

interface AvatarProps {
	name: string;
}

/** Decorative: the name beside it carries the meaning. */
export const Avatar = memo(function Avatar({ name }: AvatarProps): ReactNode {
	return (
		<View
			aria-hidden
			className='h-10 w-10 items-center justify-center rounded-full bg-surfaceMuted'>
			<AppText variant='smallLabel' maxFontSizeMultiplier={1}>
				{getInitials(name)}
			</AppText>
		</View>
	);
});
