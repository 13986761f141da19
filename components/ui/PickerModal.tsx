import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { useIsFocused } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Backdrop } from '@/components/ui/Backdrop';
import { TextButton } from '@/components/ui/TextButton';
import { TouchGuard } from '@/components/ui/TouchGuard';

interface PickerModalProps {
	title: string;
	children: ReactNode;
	onConfirm: () => void;
	onCancel: () => void;
}

/** Holds an iOS picker, which has no dialog of its own. Open while mounted. */
export function PickerModal({ title, children, onConfirm, onCancel }: PickerModalProps): ReactNode {
	const insets = useSafeAreaInsets();
	// A native modal would also cover the screen that a notification opens.
	const isScreenFocused = useIsFocused();
	return (
		<Modal
			visible={isScreenFocused}
			transparent
			animationType='fade'
			supportedOrientations={['portrait', 'landscape']}
			onRequestClose={onCancel}>
			<TouchGuard className='flex-1 justify-end' style={{ paddingTop: insets.top }}>
				<Backdrop onPress={onCancel} />
				<View
					className='w-full max-w-column shrink self-center rounded-t-sheet bg-background'
					style={{ paddingBottom: insets.bottom }}>
					<View className='flex-row items-center gap-2 px-4 pt-2'>
						<TextButton label='Cancel' onPress={onCancel} />
						<AppText role='heading' variant='subheading' className='flex-1 text-center'>
							{title}
						</AppText>
						<TextButton label='Done' onPress={onConfirm} />
					</View>
					<ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
				</View>
			</TouchGuard>
		</Modal>
	);
}
