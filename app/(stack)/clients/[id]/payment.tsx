import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { SplitPaymentScreen } from '@/components/SplitPayment/SplitPaymentScreen';

export default function SplitPaymentRoute(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <SplitPaymentScreen clientId={id} />;
}
