import type { IconName } from '@/components/ui/Icon';
import type { Channel } from '@/types/records';

interface ChannelAppearance {
	label: string;
	icon: IconName;
	buttonLabel: string;
	missingAppTitle: string;
}

export const CHANNEL_APPEARANCES: Record<Channel, ChannelAppearance> = {
	email: {
		label: 'Email',
		icon: 'email-outline',
		buttonLabel: 'Open in Email',
		missingAppTitle: 'No email app found',
	},
	text: {
		label: 'Text',
		icon: 'message-text-outline',
		buttonLabel: 'Open in Messages',
		missingAppTitle: "Can't text from this device",
	},
	whatsapp: {
		label: 'WhatsApp',
		icon: 'whatsapp',
		buttonLabel: 'Open in WhatsApp',
		missingAppTitle: "WhatsApp isn't installed",
	},
	call: {
		label: 'Call',
		icon: 'phone-outline',
		buttonLabel: 'Call now',
		// iOS also reports a failure when the user cancels its confirmation.
		missingAppTitle: "The call didn't start",
	},
};
