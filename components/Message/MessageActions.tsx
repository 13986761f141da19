import type { ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';

import { useKeyboardState } from 'react-native-keyboard-controller';

import { CHANNEL_APPEARANCES } from '@/components/Message/channels';
import { type DraftActionOptions, useDraftActions } from '@/components/Message/useDraftActions';
import { Button } from '@/components/ui/Button';
import { type QuietAction, QuietActions } from '@/components/ui/QuietActions';
import type { Channel } from '@/types/records';

interface MessageActionsProps extends DraftActionOptions {
	isSaving: boolean;
}

const SHARE_ICON = Platform.OS === 'ios' ? 'export-variant' : 'share-variant-outline';

export function MessageActions({ isSaving, ...options }: MessageActionsProps): ReactNode {
	const { client, draft, onMarkSent, onLogCall } = options;
	const { copyMessage, shareMessage, openDraft, startCall } = useDraftActions(options);
	const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
	const isEmpty = draft.message.text.trim() === '';

	const copyAction: QuietAction = {
		label: 'Copy',
		icon: 'content-copy',
		isDisabled: isEmpty,
		onPress: copyMessage,
	};
	const shareAction: QuietAction = {
		label: 'Share',
		icon: SHARE_ICON,
		isDisabled: isEmpty,
		onPress: shareMessage,
	};
	const markSentAction: QuietAction = {
		label: 'Mark as sent',
		icon: 'check',
		isBusy: isSaving,
		onPress: () => onMarkSent(draft.input.channel),
	};

	function renderChannelButton(channel: Channel): ReactNode {
		const { buttonLabel, icon } = CHANNEL_APPEARANCES[channel];
		if (channel !== 'call') {
			return (
				<Button
					label={buttonLabel}
					icon={icon}
					isDisabled={isEmpty}
					onPress={() => openDraft(channel)}
				/>
			);
		}
		const { phone } = client;
		// iOS opens no dialer without a number.
		if (!phone) return <Button label='Log a call' icon={icon} onPress={onLogCall} />;
		return <Button label={buttonLabel} icon={icon} onPress={() => startCall(phone)} />;
	}

	// On a small phone, the full set of buttons above the keyboard would cover the text.
	if (isKeyboardVisible) {
		return <Button label='Done editing' variant='secondary' onPress={() => Keyboard.dismiss()} />;
	}
	if (!draft.channel) {
		return (
			<>
				<Button {...shareAction} />
				<QuietActions actions={[copyAction, markSentAction]} />
			</>
		);
	}
	return (
		<>
			{renderChannelButton(draft.channel)}
			<QuietActions actions={[copyAction, shareAction, markSentAction]} />
		</>
	);
}
