import type { ReactNode } from 'react';

import { Redirect, router } from 'expo-router';

import { STAGE_APPEARANCES } from '@/components/Invoice/invoiceAppearance';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { STAGE_LABELS } from '@/domain/followUp/stages';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { MESSAGE_STAGES, type MessageStage } from '@/types/records';
import { joinDetails } from '@/utils/text';

const STAGE_TIMINGS: Record<MessageStage, string> = {
	pre_due: 'Before the due date',
	friendly: 'From 1 day overdue',
	firm: 'From 8 and 15 days overdue',
	final: 'From 31 days overdue',
	promise_follow_up: 'After a broken promise',
};

export function TemplatesScreen(): ReactNode {
	const { isPro } = useQueryContext();
	const editedStages = useRecords().templates.map(({ stage }) => stage);
	if (!isPro) return <Redirect href='/paywall?reason=templates' />;

	return (
		<Screen header={<ScreenHeader title='Message templates' />}>
			<ScrollContent>
				<RowGroup>
					{MESSAGE_STAGES.map((stage) => (
						<ListRow
							key={stage}
							{...STAGE_APPEARANCES[stage]}
							title={STAGE_LABELS[stage]}
							subtitle={joinDetails(
								STAGE_TIMINGS[stage],
								editedStages.includes(stage) ? 'Edited' : undefined,
							)}
							onPress={() =>
								router.navigate({ pathname: '/settings/templates/[stage]', params: { stage } })
							}
						/>
					))}
				</RowGroup>
				<AppText variant='footnote' color='textMuted' className='px-1'>
					Each message starts from its template. You can still edit it before you send it.
				</AppText>
			</ScrollContent>
		</Screen>
	);
}
