import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { MessageScreen } from '@/components/Message/MessageScreen';
import { channelSchema } from '@/types/records';

export default function MessageRoute(): ReactNode {
	const { id, channel, series } = useLocalSearchParams<{
		id: string;
		channel?: string;
		series?: string;
	}>();
	return (
		<MessageScreen
			key={id}
			invoiceId={id}
			initialChannel={channelSchema.safeParse(channel).data}
			isInSeries={series === 'true'}
		/>
	);
}
