import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { TemplateScreen } from '@/components/Templates/TemplateScreen';

export default function TemplateRoute(): ReactNode {
	const { stage } = useLocalSearchParams<{ stage: string }>();
	return <TemplateScreen stageName={stage} />;
}
