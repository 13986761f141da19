import type { ComponentType, PropsWithChildren } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

interface BottomSheetProps extends PropsWithChildren {
	footerComponent?: ComponentType;
	enablePanDownToClose?: boolean;
	onClose?: () => void;
}

/**
 * The real sheet needs native layout, and the package's own mock omits the footer.
 * This one is open while mounted. `swipeSheetDown` fires its `swipeDown` event.
 */
export default function BottomSheet({
	children,
	footerComponent: Footer,
	enablePanDownToClose,
	onClose,
}: BottomSheetProps) {
	const gestureProps = { onSwipeDown: enablePanDownToClose ? onClose : undefined };
	return (
		<View testID='bottom-sheet' {...gestureProps}>
			{children}
			{Footer && <Footer />}
		</View>
	);
}

export const BottomSheetFooter = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
