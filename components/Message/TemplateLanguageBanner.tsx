import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { TextButton } from '@/components/ui/TextButton';
import { useActions } from '@/context/AppContext';
import { getClientLanguage, LANGUAGE_LABELS } from '@/domain/messages/languages';
import { findTemplate, hasLanguageMismatch } from '@/domain/messages/templates';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { useTask } from '@/hooks/useTask';
import type { Client, MessageStage } from '@/types/records';

interface TemplateLanguageBannerProps {
	client: Client;
	stage: MessageStage;
}

/** Asks for the language of a template from format 1, which only its author knows. */
export function TemplateLanguageBanner({ client, stage }: TemplateLanguageBannerProps): ReactNode {
	const { saveClient, saveTemplate } = useActions();
	const { templates } = useRecords();
	const { isPro, locale } = useQueryContext();
	const { runTask } = useTask();
	const language = getClientLanguage(client, locale);
	const template = findTemplate(templates, { stage, language }, locale);
	if (!isPro || !template || !hasLanguageMismatch(template, language)) return null;

	const { body } = template;

	async function saveInClientLanguage(): Promise<void> {
		await saveTemplate({ stage, language, body });
	}

	async function saveInEnglish(): Promise<void> {
		const englishKey = { stage, language: 'en' } as const;
		if (!findTemplate(templates, englishKey, locale)) await saveTemplate({ ...englishKey, body });
		await saveClient({ ...client, language: 'en' });
	}

	return (
		<Banner
			icon='translate'
			message='Which language is your template in? Dates and words such as “days” will follow it.'>
			<TextButton
				label={`It's ${LANGUAGE_LABELS[language]}`}
				onPress={() => runTask(saveInClientLanguage)}
			/>
			<TextButton label="It's English" onPress={() => runTask(saveInEnglish)} />
		</Banner>
	);
}
