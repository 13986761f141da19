import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/useLayout';
import type { Tone } from '@/utils/theme';

interface ListRowProps {
	title: string;
	subtitle?: string;
	icon?: IconName;
	tone?: Tone;
	/** A row with `onPress` ends in a chevron unless this is set. It must then not be a control. */
	trailing?: ReactNode;
	onPress?: () => void;
}

export function ListRow({
	title,
	subtitle,
	icon,
	tone,
	onPress,
	trailing = onPress && <Icon name='chevron-right' size={22} color='textMuted' />,
}: ListRowProps): ReactNode {
	const { isTextLarge } = useLayout();
	const content = (
		<View className='min-h-[56px] flex-row items-center gap-3 py-2.5'>
			{icon && !isTextLarge && <IconTile icon={icon} tone={tone} />}
			<View className='flex-1'>
				<AppText variant='label'>{title}</AppText>
				{!!subtitle && (
					<AppText variant='footnote' color='textMuted'>
						{subtitle}
					</AppText>
				)}
			</View>
			{trailing}
		</View>
	);
	if (!onPress) return content;

	return (
		<Touchable role='button' onPress={onPress} className='active:opacity-60'>
			{content}
		</Touchable>
	);
}
