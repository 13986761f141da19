import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { AgingBucketScreen } from '@/components/Reports/AgingBucketScreen';

export default function AgingBucketRoute(): ReactNode {
	const { currency, bucket } = useLocalSearchParams<{ currency: string; bucket: string }>();
	return <AgingBucketScreen currency={currency} bucketId={bucket} />;
}
