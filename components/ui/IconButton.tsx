import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

interface IconButtonProps {
	icon: IconName;
	label: string;
	/** Draws a smaller icon in the same touch target, for a dense row. */
	isSmall?: boolean;
	onPress: () => void;
}

export function IconButton({ icon, label, isSmall = false, onPress }: IconButtonProps): ReactNode {
	return (
		<Touchable
			role='button'
			aria-label={label}
			onPress={onPress}
			className='h-11 w-11 items-center justify-center rounded-full active:opacity-50'>
			<Icon name={icon} size={isSmall ? 20 : 24} color='primary' />
		</Touchable>
	);
}
