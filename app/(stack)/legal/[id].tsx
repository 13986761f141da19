import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { LegalScreen } from '@/components/Legal/LegalScreen';

export default function LegalRoute(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <LegalScreen pageId={id} />;
}
