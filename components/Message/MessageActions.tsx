import type { ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { useServices } from '@/context/AppContext';
import { useShowDialog } from '@/context/DialogContext';
import { getDialNumber } from '@/domain/clients/phoneNumbers';
import { buildEmailDraftUrl, buildWhatsAppDraftUrl } from '@/domain/messages/drafts';
import type { Message } from '@/domain/messages/messages';
import { useLayout } from '@/hooks/useLayout';
import { useTask } from '@/hooks/useTask';
import type { Client } from '@/types/records';

interface MessageActionsProps {
	client: Client;
	message: Message;
	isSaving: boolean;
	onMarkSent: () => void;
}

const DRAFT_CHANNELS = ['email', 'text', 'whatsapp'] as const;
type DraftChannel = (typeof DRAFT_CHANNELS)[number];

const CHANNELS: Record<DraftChannel, { label: string; icon: IconName; missingAppTitle: string }> = {
	email: { label: 'Email', icon: 'email-outline', missingAppTitle: 'No email app found' },
	text: { label: 'Text', icon: 'message-text-outline', missingAppTitle: 'No texting app found' },
	whatsapp: { label: 'WhatsApp', icon: 'whatsapp', missingAppTitle: "WhatsApp isn't installed" },
};

export function MessageActions({
	client,
	message,
	isSaving,
	onMarkSent,
}: MessageActionsProps): ReactNode {
	const { sharing, appLauncher, getLocale } = useServices();
	const showDialog = useShowDialog();
	const { runTask } = useTask();
	const { isCompact } = useLayout();
	const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
	const isEmpty = message.text.trim() === '';
	const drafts = isEmpty ? [] : DRAFT_CHANNELS;

	function confirmMessageSent(introText: string): void {
		showDialog({
			title: 'Mark as sent?',
			message: `${introText} Mark it once it has gone out, and Dueward plans the next step.`,
			choices: [{ label: 'Mark as sent', onPress: onMarkSent }],
			cancelLabel: 'Not yet',
		});
	}

	function handleCopy(): void {
		runTask(async () => {
			await sharing.copyText(message.text);
			confirmMessageSent('The message is copied.');
		}, "Couldn't copy, try again");
	}

	function handleShare(): void {
		runTask(async () => {
			const result = await sharing.shareText(message);
			if (result === 'shared')
				confirmMessageSent("Dueward can't see whether you sent the message.");
		}, "Couldn't share, try again");
	}

	async function launchApp(channel: DraftChannel): Promise<boolean> {
		const { text } = message;
		if (channel === 'email') return appLauncher.openUrl(buildEmailDraftUrl(client.email, message));
		if (channel === 'whatsapp')
			return appLauncher.openUrl(buildWhatsAppDraftUrl(client.phone, text, getLocale().regionCode));
		const phoneNumber = client.phone && getDialNumber(client.phone);
		return (await appLauncher.openSmsDraft({ phoneNumber, text })) !== 'unavailable';
	}

	async function openDraft(channel: DraftChannel): Promise<void> {
		if (await launchApp(channel)) {
			confirmMessageSent("Dueward can't see whether you sent the draft.");
			return;
		}
		showDialog({
			title: CHANNELS[channel].missingAppTitle,
			message: 'You can share the message through another app instead.',
			choices: [{ label: 'Share', onPress: handleShare }],
		});
	}

	// On a small phone, the full set of buttons above the keyboard would cover the text.
	if (isKeyboardVisible) {
		return <Button label='Done editing' variant='secondary' onPress={() => Keyboard.dismiss()} />;
	}

	return (
		<>
			{drafts.length > 0 && (
				<View className='-my-1.5 flex-row flex-wrap items-center gap-x-2'>
					{!isCompact && (
						<AppText variant='caption' color='textMuted'>
							Open in
						</AppText>
					)}
					{drafts.map((draft) => (
						<Chip
							key={draft}
							label={CHANNELS[draft].label}
							icon={CHANNELS[draft].icon}

							onPress={() => runTask(() => openDraft(draft), "Couldn't open the draft, try again")}
						/>
					))}
				</View>
			)}
			<View className='flex-row gap-2'>
				<Button
					label='Copy'
					icon='content-copy'
					variant='secondary'
					className='flex-1'
					isDisabled={isEmpty}
					onPress={handleCopy}
				/>
				<Button
					label='Share'
					icon={Platform.OS === 'ios' ? 'export-variant' : 'share-variant-outline'}
					className='flex-1'
					isDisabled={isEmpty}
					onPress={handleShare}
				/>
			</View>
			<Button
				label='Mark as sent'
				icon='check'
				variant='secondary'
				isBusy={isSaving}
				onPress={onMarkSent}
			/>
		</>
	);
}
