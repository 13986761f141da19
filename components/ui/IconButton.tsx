import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

interface IconButtonProps {
	icon: IconName;
	label: string;
	onPress: () => void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps): ReactNode {
	return (
		<Touchable
			role='button'
			aria-label={label}
			onPress={onPress}
			className='h-11 w-11 items-center justify-center rounded-full active:opacity-50'>
			<Icon name={icon} size={24} color='primary' />
		</Touchable>
	);
}
