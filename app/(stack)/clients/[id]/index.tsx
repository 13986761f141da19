import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { ClientDetailScreen } from '@/components/Clients/ClientDetailScreen';

export default function ClientDetailRoute(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <ClientDetailScreen clientId={id} />;
}
