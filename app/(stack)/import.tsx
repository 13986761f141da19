import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { ImportScreen } from '@/components/Import/ImportScreen';

export default function ImportRoute(): ReactNode {
	const { start } = useLocalSearchParams<{ start?: string }>();
	return <ImportScreen shouldOpenPicker={start === 'picker'} />;
}
