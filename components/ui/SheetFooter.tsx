import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetContext } from '@/context/SheetContext';

/** Reads its content from context, because the sheet remounts a footer component that changes. */
export function SheetFooter(props: BottomSheetFooterProps): ReactNode {
	const insets = useSafeAreaInsets();
	const sheet = useContext(SheetContext);
	return (
		<BottomSheetFooter {...props}>
			<View
				className='bg-background px-4 pt-2'
				style={{ paddingBottom: insets.bottom + 12 }}
				onLayout={(event) => sheet?.setFooterHeight(event.nativeEvent.layout.height)}>
				{sheet?.footer}
			</View>
		</BottomSheetFooter>
	);
}
