import type { ReactNode } from 'react';

import { router } from 'expo-router';

import { AppearanceSettings } from '@/components/Settings/AppearanceSettings';
import { DataSettings } from '@/components/Settings/DataSettings';
import { MessageSettings } from '@/components/Settings/MessageSettings';
import { NotificationSettings } from '@/components/Settings/NotificationSettings';
import { SubscriptionSettings } from '@/components/Settings/SubscriptionSettings';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RowSection } from '@/components/ui/RowSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useServices } from '@/context/AppContext';
import { LEGAL_PAGES } from '@/templates/legalPages';

export function SettingsScreen(): ReactNode {
	const { appVersion } = useServices();
	return (
		<Screen header={<ScreenHeader title='Settings' />}>
			<ScrollContent>
				<NotificationSettings />
				<MessageSettings />
				<SubscriptionSettings />
				<DataSettings />
				<AppearanceSettings />
				<RowSection title='About'>
					{LEGAL_PAGES.map(({ id, title }) => (
						<ListRow
							key={id}
							title={title}
							onPress={() => router.navigate({ pathname: '/legal/[id]', params: { id } })}
						/>
					))}
					<ListRow title='Version' trailing={<AppText color='textMuted'>{appVersion}</AppText>} />
				</RowSection>
			</ScrollContent>
		</Screen>
	);
}
