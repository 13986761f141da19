import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { closeScreen } from '@/hooks/navigation';
import { useLayout } from '@/hooks/useLayout';

interface ScreenHeaderProps {
	title?: string;
	subtitle?: string;
	/** A text action in place of `children`. It needs a short `title`, which is then never truncated. */
	link?: { label: string; onPress: () => void };
	/** At most two `IconButton` elements. */
	children?: ReactNode;
	/** Replaces `closeScreen` on a screen outside the stack. */
	onBack?: () => void;
}

const MAX_FONT_SCALE = 1.3;

export function ScreenHeader({
	title,
	subtitle,
	link,
	children,
	onBack = closeScreen,
}: ScreenHeaderProps): ReactNode {
	const { isCompact } = useLayout();
	// Both sides have one width, which keeps the title centered while there is room.
	const sideClassName = children && !isCompact ? 'w-[88px]' : 'min-w-11';
	return (
		<View className='min-h-14 flex-row items-center px-1.5'>
			<View className={link ? 'w-11 max-w-[104px] grow' : sideClassName}>
				<IconButton icon='chevron-left' label='Back' onPress={onBack} />
			</View>
			<View className={link ? 'grow' : 'flex-1'}>
				{!!title && (
					<AppText
						role='heading'
						variant='subheading'
						className='text-center'
						numberOfLines={2}
						maxFontSizeMultiplier={MAX_FONT_SCALE}>
						{title}
					</AppText>
				)}
				{!!subtitle && (
					<AppText
						variant='footnote'
						color='textMuted'
						className='text-center'
						maxFontSizeMultiplier={MAX_FONT_SCALE}>
						{subtitle}
					</AppText>
				)}
			</View>
			{link ? (
				<Touchable
					role='button'
					onPress={link.onPress}
					className='min-h-11 min-w-[104px] shrink items-end justify-center pl-2 pr-2.5 active:opacity-50'>
					<AppText variant='smallLabel' color='info' maxFontSizeMultiplier={MAX_FONT_SCALE}>
						{link.label}
					</AppText>
				</Touchable>
			) : (
				<View className={clsx(sideClassName, 'flex-row justify-end')}>{children}</View>
			)}
		</View>
	);
}
