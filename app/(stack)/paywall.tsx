import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { PaywallScreen } from '@/components/Paywall/PaywallScreen';

export default function PaywallRoute(): ReactNode {
	const { reason } = useLocalSearchParams<{ reason?: string }>();
	return <PaywallScreen reason={reason} />;
}
