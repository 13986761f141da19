import type { ReactNode } from 'react';
import { View } from 'react-native';

import { router } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';

interface QueueHeaderProps {
	canSearch: boolean;
}

export function QueueHeader({ canSearch }: QueueHeaderProps): ReactNode {
	return (
		<View className='h-11 flex-row items-center pl-4 pr-1.5'>
			<AppText role='heading' variant='title' className='flex-1' maxFontSizeMultiplier={1}>
				Dueward
			</AppText>
			{canSearch && (
				<IconButton icon='magnify' label='Search' onPress={() => router.navigate('/search')} />
			)}
			<IconButton
				icon='account-multiple-outline'
				label='Clients'
				onPress={() => router.navigate('/clients')}
			/>
			<IconButton
				icon='chart-box-outline'
				label='Reports'
				onPress={() => router.navigate('/reports')}
			/>
			<IconButton
				icon='cog-outline'
				label='Settings'
				onPress={() => router.navigate('/settings')}
			/>
		</View>
	);
}
