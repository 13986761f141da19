import { type ReactNode, useContext, useRef } from 'react';
import { Platform, View } from 'react-native';

import { clsx } from 'clsx';
import {
	KeyboardAwareScrollView,
	type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollToView } from '@/components/ui/useScrollToView';
import { FooterContext } from '@/context/FooterContext';
import { ScrollContext } from '@/context/ScrollContext';
import { useLayout } from '@/hooks/useLayout';

interface ScrollContentProps {
	/** Spans both columns. */
	header?: ReactNode;
	children: ReactNode;
	/** Beside `children` on a tablet, and below them on a phone. */
	secondColumn?: ReactNode;
}

/** The space in points below a focused field's caret, for its border and its error. */
const FIELD_CLEARANCE = 48;
/** In `insets` mode, Android ignores drags on content that would fit without the keyboard. */
const KEYBOARD_MODE = Platform.OS === 'android' ? 'layout' : 'insets';

export function ScrollContent({ header, children, secondColumn }: ScrollContentProps): ReactNode {
	const insets = useSafeAreaInsets();
	const footerHeight = useContext(FooterContext);
	const hasTwoColumns = useLayout().isTablet && !!secondColumn;
	const columnClassName = clsx('gap-3', hasTwoColumns && 'flex-1');
	const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
	const { contentRef, scrollToView } = useScrollToView(scrollViewRef);

	return (
		<ScrollContext value={scrollToView}>
			<KeyboardAwareScrollView
				ref={scrollViewRef}
				mode={KEYBOARD_MODE}
				bottomOffset={footerHeight + FIELD_CLEARANCE}
				keyboardShouldPersistTaps='handled'
				contentContainerStyle={{ flexGrow: 1, paddingBottom: footerHeight ? 0 : insets.bottom }}>
				<View
					ref={contentRef}
					className={clsx(
						'w-full grow gap-3 self-center px-4 pb-6 pt-1',
						!hasTwoColumns && 'max-w-column',
					)}>
					{header}
					<View className={clsx('grow', hasTwoColumns ? 'flex-row gap-8' : 'gap-3')}>
						<View className={clsx(columnClassName, !secondColumn && 'grow')}>{children}</View>
						{!!secondColumn && <View className={columnClassName}>{secondColumn}</View>}
					</View>
				</View>
			</KeyboardAwareScrollView>
		</ScrollContext>
	);
}
