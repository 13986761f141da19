import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import BottomSheet, {
	BottomSheetScrollView,
	type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Backdrop } from '@/components/ui/Backdrop';
import { FrozenContent } from '@/components/ui/FrozenContent';
import { IconButton } from '@/components/ui/IconButton';
import { SheetBackground } from '@/components/ui/SheetBackground';
import { SheetFooter } from '@/components/ui/SheetFooter';
import { SheetHandle } from '@/components/ui/SheetHandle';
import { TouchGuard } from '@/components/ui/TouchGuard';
import { useBackButton } from '@/components/ui/useBackButton';
import { useScrollToView } from '@/components/ui/useScrollToView';
import { ScrollContext } from '@/context/ScrollContext';
import { SheetContext } from '@/context/SheetContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { COLUMN_MAX_WIDTH } from '@/utils/theme';

interface SheetProps {
	title: string;
	subtitle?: string;
	children: ReactNode;
	/** Stays above the keyboard. */
	footer?: ReactNode;
	/** Set it to false when `onClose` can decline to close: a swipe cannot be cancelled. */
	canSwipeToClose?: boolean;
	/** While it is true, only `footer` is updated. */
	isSaving?: boolean;
	onClose: () => void;
}

const ESTIMATED_FOOTER_HEIGHT = 72;
const ANIMATION_CONFIG = { duration: 240 };
const EXIT_ANIMATION = FadeOut.duration(120);

/** Open while mounted. Pass it to `Screen` as `sheet`. */
export function Sheet({
	title,
	subtitle,
	children,
	footer,
	canSwipeToClose = true,
	isSaving = false,
	onClose,
}: SheetProps): ReactNode {
	const insets = useSafeAreaInsets();
	const { width } = useWindowDimensions();
	const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
	const { contentRef, scrollToView } = useScrollToView(scrollViewRef);
	const fieldOffsetRef = useRef(0);
	const [footerHeight, setFooterHeight] = useState(
		footer ? ESTIMATED_FOOTER_HEIGHT + insets.bottom : 0,
	);
	useBackButton(onClose, useIsFocused());
	useAnnouncement(title);

	useEffect(() => {
		const subscription = Keyboard.addListener('keyboardDidShow', () =>
			scrollViewRef.current?.scrollTo({ y: fieldOffsetRef.current }),
		);
		return () => subscription.remove();
	}, []);

	function revealField(offsetY: number): void {
		fieldOffsetRef.current = offsetY;
		if (Keyboard.isVisible()) scrollViewRef.current?.scrollTo({ y: offsetY });
	}

	return (
		<SheetContext value={{ footer, setFooterHeight, revealField }}>
			<FrozenContent isFrozen={isSaving}>
				<Animated.View
					exiting={EXIT_ANIMATION}
					role='dialog'
					aria-label={title}
					style={StyleSheet.absoluteFill}
					onAccessibilityEscape={onClose}>
					<TouchGuard className='flex-1'>
						<Backdrop onPress={onClose} />
						<BottomSheet
							accessible={false}
							accessibilityRole='none'
							accessibilityLabel={null}
							animationConfigs={ANIMATION_CONFIG}
							topInset={insets.top + 8}
							enablePanDownToClose={canSwipeToClose}
							keyboardBlurBehavior='restore'
							onClose={onClose}
							handleComponent={SheetHandle}
							backgroundComponent={SheetBackground}
							footerComponent={SheetFooter}
							style={{ marginHorizontal: Math.max(0, (width - COLUMN_MAX_WIDTH) / 2) }}>
							<BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps='handled'>
								<View
									ref={contentRef}
									className='gap-3 px-4'
									style={{ paddingBottom: footerHeight + 8 }}>
									<View className='-mr-2 flex-row items-center'>
										<View className='flex-1'>
											<AppText role='heading' variant='heading'>
												{title}
											</AppText>
											{!!subtitle && (
												<AppText variant='footnote' color='textMuted'>
													{subtitle}
												</AppText>
											)}
										</View>
										<IconButton icon='close' label='Close' onPress={onClose} />
									</View>
									<ScrollContext value={scrollToView}>{children}</ScrollContext>
								</View>
							</BottomSheetScrollView>
						</BottomSheet>
					</TouchGuard>
				</Animated.View>
			</FrozenContent>
		</SheetContext>
	);
}
