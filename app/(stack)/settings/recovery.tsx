import type { ReactNode } from 'react';

import { RecoveryScreen } from '@/components/Recovery/RecoveryScreen';
import { closeScreen } from '@/hooks/navigation';

export default function RecoveryRoute(): ReactNode {
	return <RecoveryScreen onBack={closeScreen} onResolved={closeScreen} />;
}
