import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/App/NotFoundScreen';

export default function NotFoundRoute(): ReactNode {
	return <NotFoundScreen subject='page' />;
}
