import type { ReactNode } from 'react';

import { CHANNEL_APPEARANCES } from '@/components/Message/channels';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/context/AppContext';
import { useShowDialog } from '@/context/DialogContext';
import { useToast } from '@/context/ToastContext';
import { buildCallUrl, buildEmailUrl } from '@/domain/messages/drafts';
import { useTask } from '@/hooks/useTask';

interface ContactLinkProps {
	channel: 'email' | 'call';
	/** A list of email addresses, or a phone number. */
	address: string;
}

/** A tap opens the email or phone app, and a long press copies the address. */
export function ContactLink({ channel, address }: ContactLinkProps): ReactNode {
	const { appLauncher, sharing } = useServices();
	const showDialog = useShowDialog();
	const { showToast } = useToast();
	const { runTask } = useTask();
	const { label, icon, missingAppTitle } = CHANNEL_APPEARANCES[channel];

	function handleCopy(): void {
		runTask(async () => {
			await sharing.copyText(address);
			showToast({ kind: 'success', message: 'Copied' });
		}, "Couldn't copy, try again");
	}

	async function openApp(): Promise<void> {
		const url = channel === 'email' ? buildEmailUrl(address) : await buildCallUrl(address);
		if (await appLauncher.openUrl(url)) return;
		showDialog({
			title: missingAppTitle,
			message: `You can copy ${address} instead.`,
			choices: [{ label: 'Copy', onPress: handleCopy }],
		});
	}

	return (
		<Touchable
			role='button'
			aria-label={`${label} ${address}`}
			onPress={() => runTask(openApp)}
			onLongPress={handleCopy}
			className='min-h-11 flex-row items-center gap-2.5 py-2 active:opacity-50'>
			<Icon name={icon} size={18} color='info' />
			<AppText variant='caption' color='info' className='flex-1'>
				{address}
			</AppText>
		</Touchable>
	);
}
