import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { clsx } from 'clsx';

import { DraftRow } from '@/components/Message/DraftRow';
import { RecipientRow } from '@/components/Message/RecipientRow';
import type { MessageDraft } from '@/components/Message/useMessageDraft';
import { usePalette } from '@/context/ThemeContext';
import type { Client } from '@/types/records';
import { FONT_FAMILIES } from '@/utils/theme';

interface DraftCardProps {
	client: Client;
	draft: MessageDraft;
	onEditRecipient: () => void;
}

/** The editable message, below the recipient and the subject where the channel has them. */
export function DraftCard({ client, draft, onEditRecipient }: DraftCardProps): ReactNode {
	const palette = usePalette();
	const [isFocused, setIsFocused] = useState(false);
	const { channel } = draft.input;
	const inputProps: TextInputProps = {
		multiline: true,
		scrollEnabled: false,
		maxFontSizeMultiplier: 2,
		cursorColor: palette.primary,
		placeholderTextColor: palette.textMuted,
		onFocus: () => setIsFocused(true),
		onBlur: () => setIsFocused(false),
	};

	return (
		<View
			className={clsx(
				'rounded-card bg-surface',
				isFocused ? 'border-2 px-[13px]' : 'border px-3.5 py-px',
			)}
			style={{ borderColor: isFocused ? palette.primary : palette.borderStrong }}>
			{channel && <RecipientRow client={client} channel={channel} onPress={onEditRecipient} />}
			{channel === 'email' && (
				<View className='border-b border-border'>
					<DraftRow label='Subject'>
						<TextInput
							{...inputProps}
							aria-label='Subject'
							returnKeyType='done'
							submitBehavior='blurAndSubmit'
							value={draft.message.subject}
							onChangeText={(subject) => draft.setSubject(subject.replace(/[\r\n]+/g, ' '))}
							style={[styles.subject, { color: palette.text }]}
						/>
					</DraftRow>
				</View>
			)}
			<TextInput
				{...inputProps}
				aria-label='Message'
				placeholder='Write your message'
				value={draft.message.text}
				onChangeText={draft.setText}
				style={[styles.body, { color: palette.text }]}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	subject: {
		flex: 1,
		paddingHorizontal: 0,
		paddingVertical: 12,
		fontFamily: FONT_FAMILIES.medium,
		fontSize: 14,
		lineHeight: 20,
	},
	body: {
		minHeight: 96,
		paddingHorizontal: 0,
		paddingVertical: 12,
		fontFamily: FONT_FAMILIES.regular,
		fontSize: 16,
		lineHeight: 22,
		textAlignVertical: 'top',
	},
});
