import type { ReactNode } from 'react';

import { clsx } from 'clsx';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorToken } from '@/utils/theme';

interface TextButtonProps {
	label: string;
	onPress: () => void;
	icon?: IconName;
	color?: ColorToken;
	className?: string;
}

export function TextButton({
	label,
	onPress,
	icon,
	color = 'info',
	className,
}: TextButtonProps): ReactNode {
	return (
		<Touchable
			role='button'
			aria-label={label}
			onPress={onPress}
			className={clsx(
				'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 py-1.5 active:opacity-50',
				className,
			)}>
			{icon && <Icon name={icon} size={18} color={color} />}
			<AppText variant='smallLabel' color={color} className='shrink'>
				{label}
			</AppText>
		</Touchable>
	);
}
