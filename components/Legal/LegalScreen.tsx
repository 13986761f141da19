import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NotFoundScreen } from '@/components/App/NotFoundScreen';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useServices } from '@/context/AppContext';
import { getDeveloperSections, LEGAL_PAGES } from '@/templates/legalPages';

interface LegalScreenProps {
	pageId: string;
}

export function LegalScreen({ pageId }: LegalScreenProps): ReactNode {
	const { developerName, developerContact } = useServices();
	const page = LEGAL_PAGES.find(({ id }) => id === pageId);
	if (!page) return <NotFoundScreen subject='page' />;

	const closingSections =
		page.id === 'privacy' ? getDeveloperSections(developerName, developerContact) : [];
	return (
		<Screen header={<ScreenHeader title={page.title} />}>
			<ScrollContent>
				<RowGroup>
					{[...page.sections, ...closingSections].map(({ heading, text }) => (
						// Focusable, so that a hardware keyboard can scroll a page without controls.
						<View key={heading} tabIndex={0} className='gap-1 py-4'>
							<AppText role='heading' variant='subheading'>
								{heading}
							</AppText>
							<AppText color='textMuted'>{text}</AppText>
						</View>
					))}
				</RowGroup>
			</ScrollContent>
		</Screen>
	);
}
