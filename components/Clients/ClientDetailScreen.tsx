import { type ReactNode, useState } from 'react';

import { NotFoundScreen } from '@/components/App/NotFoundScreen';
import { ClientActions } from '@/components/Clients/ClientActions';
import { ClientMenuSheet } from '@/components/Clients/ClientMenuSheet';
import { ClientOverview } from '@/components/Clients/ClientOverview';
import { ClientSheet } from '@/components/Clients/ClientSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { findClient } from '@/domain/records/recordIndex';
import { useRecords } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';

interface ClientDetailScreenProps {
	clientId: string;
}

export function ClientDetailScreen({ clientId }: ClientDetailScreenProps): ReactNode {
	const records = useRecords();
	const { isTablet } = useLayout();
	const [sheetName, setSheetName] = useState<'edit' | 'menu'>();
	const client = findClient(records, clientId);
	if (!client) return <NotFoundScreen subject='client' />;

	const sheetProps = { client, onClose: (): void => setSheetName(undefined) };
	const sheets = {
		edit: <ClientSheet {...sheetProps} />,
		menu: <ClientMenuSheet {...sheetProps} />,
	};

	return (
		<Screen
			header={
				<ScreenHeader title={client.name}>
					<IconButton icon='pencil-outline' label='Edit' onPress={() => setSheetName('edit')} />
					<IconButton
						icon='dots-vertical'
						label='More actions'
						onPress={() => setSheetName('menu')}
					/>
				</ScreenHeader>
			}
			footer={!isTablet && <ClientActions clientId={clientId} />}
			sheet={sheetName && sheets[sheetName]}>
			<ClientOverview client={client} onEdit={() => setSheetName('edit')} />
		</Screen>
	);
}
