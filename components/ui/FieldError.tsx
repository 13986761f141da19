import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface FieldErrorProps {
	message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
	useAnnouncement(message);
	return (
		<View role='alert' className='flex-row items-center gap-1.5'>
			<Icon name='alert-circle-outline' size={16} color='danger' />
			<AppText variant='caption' color='danger' className='flex-1'>
				{message}
			</AppText>
		</View>
	);
}
