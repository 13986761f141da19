import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ContactLink } from '@/components/Clients/ContactLink';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TextButton } from '@/components/ui/TextButton';
import type { Client } from '@/types/records';

interface ContactCardProps {
	client: Client;
	onEdit: () => void;
}

function renderDetail(icon: IconName, text: string | undefined): ReactNode {
	if (!text) return null;
	return (
		<View className='flex-row gap-2.5'>
			<Icon name={icon} size={18} color='textMuted' />
			<AppText variant='caption' className='flex-1' selectable>
				{text}
			</AppText>
		</View>
	);
}

export function ContactCard({ client, onEdit }: ContactCardProps): ReactNode {
	const { name, greetingName, email, phone, contactNote } = client;
	return (
		<Card className='gap-2 p-4'>
			<AppText variant='heading'>{name}</AppText>
			{renderDetail('hand-wave-outline', greetingName)}
			{!!email && <ContactLink channel='email' address={email} />}
			{!!phone && <ContactLink channel='call' address={phone} />}
			{renderDetail('note-text-outline', contactNote)}
			{!email && !phone && (
				<TextButton
					label='Add email or phone'
					icon='plus'
					className='-my-2.5 self-start'
					onPress={onEdit}
				/>
			)}
		</Card>
	);
}
