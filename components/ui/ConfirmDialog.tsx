import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Backdrop } from '@/components/ui/Backdrop';
import { Button } from '@/components/ui/Button';
import { TouchGuard } from '@/components/ui/TouchGuard';
import { useBackButton } from '@/components/ui/useBackButton';
import type { Dialog } from '@/context/DialogContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface ConfirmDialogProps {
	dialog: Dialog;
	onClose: () => void;
}

/** Not a native `Modal`, which iOS refuses to present while the share sheet is closing. */
export function ConfirmDialog({ dialog, onClose }: ConfirmDialogProps): ReactNode {
	const { title, message, choices, cancelLabel = 'Cancel' } = dialog;
	useBackButton(onClose);
	useAnnouncement(title);
	useEffect(() => Keyboard.dismiss(), []);

	return (
		<TouchGuard
			contentKey={title}
			className='absolute inset-0 items-center justify-center px-6 py-14'
			accessibilityViewIsModal
			onAccessibilityEscape={onClose}>
			<Backdrop onPress={onClose} />
			<View
				role='alertdialog'
				aria-label={title}
				className='w-full max-w-[380px] shrink rounded-sheet bg-background py-5'>
				<ScrollView
					alwaysBounceVertical={false}
					persistentScrollbar
					contentContainerClassName='gap-2 px-5'>
					<AppText role='heading' variant='heading'>
						{title}
					</AppText>
					<AppText color='textMuted'>{message}</AppText>
				</ScrollView>
				<View className='gap-2 px-5 pt-5'>
					{choices.map(({ label, variant, onPress }) => (
						<Button
							key={label}
							label={label}
							variant={variant}
							onPress={() => {
								onClose();
								onPress();
							}}
						/>
					))}
					<Button label={cancelLabel} variant='secondary' onPress={onClose} />
				</View>
			</View>
		</TouchGuard>
	);
}
