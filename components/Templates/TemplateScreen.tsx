import type { ReactNode } from 'react';

import { Redirect } from 'expo-router';

import { NotFoundScreen } from '@/components/App/NotFoundScreen';
import { TemplateEditor } from '@/components/Templates/TemplateEditor';
import { useQueryContext } from '@/hooks/useAppState';
import { MESSAGE_STAGES } from '@/types/records';

interface TemplateScreenProps {
	stageName: string;
}

export function TemplateScreen({ stageName }: TemplateScreenProps): ReactNode {
	const { isPro } = useQueryContext();
	const stage = MESSAGE_STAGES.find((candidate) => candidate === stageName);
	if (!stage) return <NotFoundScreen subject='page' />;
	if (!isPro) return <Redirect href='/paywall?reason=templates' />;
	return <TemplateEditor stage={stage} />;
}
