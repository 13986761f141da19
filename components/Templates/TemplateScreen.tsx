import { type ReactNode, useState } from 'react';

import { Redirect } from 'expo-router';

import { NotFoundScreen } from '@/components/App/NotFoundScreen';
import { TemplateEditor } from '@/components/Templates/TemplateEditor';
import { getDefaultLanguage } from '@/domain/messages/languages';
import { getPaywallHref } from '@/hooks/navigation';
import { useQueryContext } from '@/hooks/useAppState';
import { MESSAGE_STAGES } from '@/types/records';

interface TemplateScreenProps {
	stageName: string;
}

export function TemplateScreen({ stageName }: TemplateScreenProps): ReactNode {
	const { isPro, locale } = useQueryContext();
	const [language, setLanguage] = useState(() => getDefaultLanguage(locale));
	// A lapse must not close the editor over unsaved text. Saving then opens the Paywall.
	const [isInitiallyPro] = useState(isPro);
	const stage = MESSAGE_STAGES.find((candidate) => candidate === stageName);
	if (!stage) return <NotFoundScreen subject='page' />;
	if (!isInitiallyPro) return <Redirect href={getPaywallHref('templates')} />;
	return (
		<TemplateEditor
			key={language}
			stage={stage}
			language={language}
			onLanguageChange={setLanguage}
		/>
	);
}
