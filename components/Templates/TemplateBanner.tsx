import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { TextButton } from '@/components/ui/TextButton';
import { LANGUAGE_LABELS } from '@/domain/messages/languages';
import { hasLanguageMismatch } from '@/domain/messages/templates';
import { openPaywall } from '@/hooks/navigation';
import { useQueryContext } from '@/hooks/useAppState';
import type { MessageLanguage, Template } from '@/types/records';

interface TemplateBannerProps {
	/** The stored template that is being edited. */
	template: Template | undefined;
	language: MessageLanguage;
}

export function TemplateBanner({ template, language }: TemplateBannerProps): ReactNode {
	const { isPro } = useQueryContext();
	if (!isPro) {
		return (
			<Banner
				icon='lock-outline'
				tone='warning'
				message='Pro has ended. Your text is still here, but saving it needs Pro.'>
				<TextButton label='See Pro' onPress={() => openPaywall('templates')} />
			</Banner>
		);
	}
	if (!template || !hasLanguageMismatch(template, language)) return null;

	const label = LANGUAGE_LABELS[language];
	return (
		<Banner
			icon='translate'
			message={`This template has no language yet, so its placeholders use English words such as “days”. Save it to make it your ${label} template.`}
		/>
	);
}
