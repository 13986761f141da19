import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/utils/theme';

interface FloatingButtonProps {
	label: string;
	onPress: () => void;
}

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactNode {
	return (
		<Touchable
			role='button'
			aria-label={label}
			onPress={onPress}
			className='mb-3 h-14 w-14 items-center justify-center self-center rounded-full bg-accent active:opacity-80'
			style={{ boxShadow: SHADOWS.floating }}>
			<Icon name='plus' size={28} color='onAccent' />
		</Touchable>
	);
}
