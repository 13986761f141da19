import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { MessageScreen } from '@/components/Message/MessageScreen';

export default function MessageRoute(): ReactNode {
	const { id, series } = useLocalSearchParams<{ id: string; series?: string }>();
	return <MessageScreen invoiceId={id} isInSeries={series === 'true'} />;
}
