import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { returnToQueue } from '@/hooks/navigation';

const TEXTS = {
	invoice: { title: 'Invoice no longer exists', message: 'It may have been deleted.' },
	client: { title: 'Client no longer exists', message: 'It may have been deleted.' },
	page: { title: 'Page not found', message: "That link doesn't lead anywhere in Dueward." },
};

interface NotFoundScreenProps {
	subject: keyof typeof TEXTS;
}

export function NotFoundScreen({ subject }: NotFoundScreenProps): ReactNode {
	return (
		<Screen header={<ScreenHeader />}>
			<ScrollContent>
				<EmptyState icon='file-question-outline' {...TEXTS[subject]}>
					<Button label='Go to queue' onPress={returnToQueue} />
				</EmptyState>
			</ScrollContent>
		</Screen>
	);
}
