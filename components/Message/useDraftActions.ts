import { CHANNEL_APPEARANCES } from '@/components/Message/channels';
import type { MessageDraft } from '@/components/Message/useMessageDraft';
import { useServices } from '@/context/AppContext';
import { useShowDialog } from '@/context/DialogContext';
import { getDialNumber } from '@/domain/clients/phoneNumbers';
import { buildCallUrl, buildEmailDraftUrl, buildWhatsAppDraftUrl } from '@/domain/messages/drafts';
import { useQueryContext } from '@/hooks/useAppState';
import { useTask } from '@/hooks/useTask';
import type { DraftResult } from '@/services/services';
import type { Channel, Client } from '@/types/records';

type MessageChannel = Exclude<Channel, 'call'>;

export interface DraftActionOptions {
	client: Client;
	draft: MessageDraft;
	/** `channel` is undefined after Copy or Share, which can lead to any app. */
	onMarkSent: (channel: MessageChannel | undefined) => void;
	onLogCall: () => void;
}

interface DraftActions {
	copyMessage: () => void;
	shareMessage: () => void;
	openDraft: (channel: MessageChannel) => void;
	startCall: (phone: string) => void;
}

/** Each action passes the draft to another app, and then asks what to record. */
export function useDraftActions({
	client,
	draft,
	onMarkSent,
	onLogCall,
}: DraftActionOptions): DraftActions {
	const { sharing, appLauncher } = useServices();
	const { regionCode } = useQueryContext().locale;
	const showDialog = useShowDialog();
	const { runTask } = useTask();
	const { message } = draft;

	function confirmMessageSent(introText: string, channel?: MessageChannel): void {
		showDialog({
			title: 'Mark as sent?',
			message: `${introText} Mark it once it has gone out, and Dueward plans the next step.`,
			choices: [{ label: 'Mark as sent', onPress: () => onMarkSent(channel) }],
			cancelLabel: 'Not yet',
		});
	}

	function copyMessage(): void {
		runTask(async () => {
			await sharing.copyText(message.text);
			confirmMessageSent('The message is copied.');
		}, "Couldn't copy, try again");
	}

	function shareMessage(): void {
		runTask(async () => {
			const result = await sharing.shareText(message);
			if (result === 'shared') confirmMessageSent("Dueward can't see your messages.");
		}, "Couldn't share, try again");
	}

	async function launchApp(channel: MessageChannel): Promise<DraftResult> {
		const { email, phone } = client;
		const { text } = message;
		if (channel === 'text') {
			return appLauncher.openSmsDraft({ phoneNumber: phone && (await getDialNumber(phone)), text });
		}
		const url =
			channel === 'email'
				? buildEmailDraftUrl(email, message)
				: await buildWhatsAppDraftUrl(phone, text, regionCode);
		return (await appLauncher.openUrl(url)) ? 'opened' : 'unavailable';
	}

	function offerOtherApps(channel: MessageChannel): void {
		showDialog({
			title: CHANNEL_APPEARANCES[channel].missingAppTitle,
			message: 'You can share the message through another app, or copy it.',
			choices: [
				{ label: 'Share', onPress: shareMessage },
				{ label: 'Copy', variant: 'secondary', onPress: copyMessage },
			],
		});
	}

	function openDraft(channel: MessageChannel): void {
		runTask(async () => {
			const result = await launchApp(channel);
			if (result === 'opened') confirmMessageSent("Dueward can't see your messages.", channel);
			if (result === 'unavailable') offerOtherApps(channel);
		}, "Couldn't open the draft, try again");
	}

	function startCall(phone: string): void {
		runTask(async () => {
			const url = await buildCallUrl(phone);
			if (await appLauncher.openUrl(url)) {
				onLogCall();
				return;
			}
			showDialog({
				title: CHANNEL_APPEARANCES.call.missingAppTitle,
				message: `You can call ${phone} from any phone, then log how it went.`,
				choices: [{ label: 'Log the call', onPress: onLogCall }],
			});
		}, "Couldn't start the call, try again");
	}

	return { copyMessage, shareMessage, openDraft, startCall };
}
