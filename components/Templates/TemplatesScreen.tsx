import type { ReactNode } from 'react';

import { Redirect, router } from 'expo-router';

import { STAGE_APPEARANCES } from '@/components/Invoice/invoiceAppearance';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { Schedule } from '@/domain/followUp/schedule';
import { getStageSteps, STAGE_LABELS } from '@/domain/followUp/stages';
import { LANGUAGE_LABELS, MESSAGE_LANGUAGES } from '@/domain/messages/languages';
import { findTemplate } from '@/domain/messages/templates';
import { getPaywallHref } from '@/hooks/navigation';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { MESSAGE_STAGES, type MessageStage } from '@/types/records';
import { joinDetails } from '@/utils/text';

function describeTiming(stage: MessageStage, { stepDays }: Schedule): string {
	if (stage === 'pre_due') return 'Before the due date';
	if (stage === 'promise_follow_up') return 'After a broken promise';

	const dayCounts = getStageSteps(stage).map((step) => stepDays[step]);
	return `From ${dayCounts.join(' and ')} ${dayCounts.at(-1) === 1 ? 'day' : 'days'} overdue`;
}

export function TemplatesScreen(): ReactNode {
	const { isPro, schedule, locale } = useQueryContext();
	const { templates } = useRecords();
	if (!isPro) return <Redirect href={getPaywallHref('templates')} />;

	function describeEdits(stage: MessageStage): string | undefined {
		const labels = MESSAGE_LANGUAGES.filter((language) =>
			findTemplate(templates, { stage, language }, locale),
		).map((language) => LANGUAGE_LABELS[language]);
		return labels.length > 0 ? `Edited in ${labels.join(', ')}` : undefined;
	}

	return (
		<Screen header={<ScreenHeader title='Message templates' />}>
			<ScrollContent>
				<RowGroup>
					{MESSAGE_STAGES.map((stage) => (
						<ListRow
							key={stage}
							{...STAGE_APPEARANCES[stage]}
							title={STAGE_LABELS[stage]}
							subtitle={joinDetails(describeTiming(stage, schedule), describeEdits(stage))}
							onPress={() =>
								router.navigate({ pathname: '/settings/templates/[stage]', params: { stage } })
							}
						/>
					))}
				</RowGroup>
				<AppText variant='footnote' color='textMuted' className='px-1'>
					Each message starts from its template. You can still edit it before you send it. An edited
					template also replaces the shorter wording for Text and WhatsApp.
				</AppText>
			</ScrollContent>
		</Screen>
	);
}
