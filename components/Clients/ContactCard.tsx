import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ContactLink } from '@/components/Clients/ContactLink';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextButton } from '@/components/ui/TextButton';
import type { Client } from '@/types/records';

interface ContactCardProps {
	client: Client;
	onEdit: () => void;
}

export function ContactCard({ client, onEdit }: ContactCardProps): ReactNode {
	const { email, phone, contactNote } = client;
	return (
		<RowGroup>
			{!!email && <ContactLink channel='email' address={email} />}
			{!!phone && <ContactLink channel='call' address={phone} />}
			{!email && !phone && (
				<TextButton
					label='Add email or phone'
					icon='plus'
					className='self-start'
					onPress={onEdit}
				/>
			)}
			{!!contactNote && (
				<View className='flex-row gap-2.5 py-3'>
					<Icon name='note-text-outline' size={18} color='textMuted' />
					<AppText variant='caption' className='flex-1' selectable>
						{contactNote}
					</AppText>
				</View>
			)}
		</RowGroup>
	);
}
