import type { ReactNode } from 'react';

import { router } from 'expo-router';

import { ProBadge } from '@/components/Paywall/ProBadge';
import { SettingsGroup } from '@/components/Settings/SettingsGroup';
import { ListRow } from '@/components/ui/ListRow';
import { openPaywall } from '@/hooks/navigation';
import { useQueryContext, useSettings } from '@/hooks/useAppState';

export function MessageSettings(): ReactNode {
	const { isPro } = useQueryContext();
	const { senderName } = useSettings();

	function handleTemplatesPress(): void {
		if (isPro) router.navigate('/settings/templates');
		else openPaywall('templates');
	}

	return (
		<SettingsGroup title='Messages' icon='email-edit-outline'>
			<ListRow
				title='Your details'
				subtitle={senderName ?? 'A name to sign with, and how to pay you'}
				onPress={() => router.navigate('/settings/details')}
			/>
			<ListRow
				title='Message templates'
				subtitle='The text for each stage'
				trailing={isPro ? undefined : <ProBadge />}
				onPress={handleTemplatesPress}
			/>
		</SettingsGroup>
	);
}
