import type { ReactNode } from 'react';

import { DraftRow } from '@/components/Message/DraftRow';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Channel, Client } from '@/types/records';

interface RecipientRowProps {
	client: Client;
	channel: Channel;
	onPress: () => void;
}

const MISSING_ADDRESS_TEXTS: Record<Channel, string> = {
	email: 'Add an address, or pick in Email',
	text: 'Add a number, or pick in Messages',
	whatsapp: 'Add a number, or pick in WhatsApp',
	call: 'Add a number',
};

export function RecipientRow({ client, channel, onPress }: RecipientRowProps): ReactNode {
	const label = channel === 'call' ? 'Phone' : 'To';
	const address = channel === 'email' ? client.email : client.phone;
	const text = address ?? MISSING_ADDRESS_TEXTS[channel];
	return (
		<Touchable
			role='button'
			aria-label={`${label}, ${text}`}
			accessibilityHint='Edits the recipient and the greeting'
			onPress={onPress}
			className='border-b border-border active:opacity-60'>
			<DraftRow label={label}>
				<AppText variant='caption' color={address ? 'text' : 'info'} className='flex-1 py-3'>
					{text}
				</AppText>
				<Icon name={address ? 'pencil-outline' : 'plus'} size={18} color='primary' />
			</DraftRow>
		</Touchable>
	);
}
