import type { ComponentType, PropsWithChildren } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

interface BottomSheetProps extends PropsWithChildren {
	footerComponent?: ComponentType;
	enablePanDownToClose?: boolean;
	onClose?: () => void;
}

/** Open while mounted. `swipeSheetDown` fires its `swipeDown` event. */
function BottomSheet({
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

/** The real sheet needs native layout, and the package's own mock omits the footer. */
export const mockBottomSheet = {
	__esModule: true,
	default: BottomSheet,
	BottomSheetFooter: View,
	BottomSheetScrollView: ScrollView,
	BottomSheetTextInput: TextInput,
};
