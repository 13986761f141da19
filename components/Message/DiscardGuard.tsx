import type { ReactNode } from 'react';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';

interface DiscardGuardProps {
	hasEdits: boolean;
}

/** A component of its own, because `usePreventRemove` renders its caller again after it mounts. */
export function DiscardGuard({ hasEdits }: DiscardGuardProps): ReactNode {
	useDiscardGuard(hasEdits);
	return null;
}
