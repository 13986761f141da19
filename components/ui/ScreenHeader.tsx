import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { closeScreen } from '@/hooks/navigation';

interface ScreenHeaderProps {
	title?: string;
	/** At most two `IconButton` elements. */
	children?: ReactNode;
}

const MAX_TITLE_FONT_SCALE = 1.3;

export function ScreenHeader({ title, children }: ScreenHeaderProps): ReactNode {
	// Both sides have one width, which keeps the title centered.
	const sideClassName = children ? 'w-[88px] flex-row' : 'w-11 flex-row';
	return (
		<View className='h-14 flex-row items-center px-1.5'>
			<View className={sideClassName}>
				<IconButton icon='chevron-left' label='Back' onPress={closeScreen} />
			</View>
			<View className='flex-1'>
				{!!title && (
					<AppText
						role='heading'
						variant='subheading'
						className='text-center'
						numberOfLines={1}
						maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
						{title}
					</AppText>
				)}
			</View>
			<View className={clsx(sideClassName, 'justify-end')}>{children}</View>
		</View>
	);
}
