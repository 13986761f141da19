import { type RefObject, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

interface ScrollToViewControls {
	/** For the view that starts at the top of the scroll view's content. */
	contentRef: RefObject<View | null>;
	scrollToView: (view: View) => void;
}

/** The space in points above a view that has been scrolled to. */
const SCROLL_MARGIN = 8;

export function useScrollToView(
	scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
): ScrollToViewControls {
	const contentRef = useRef<View>(null);

	function scrollToView(view: View): void {
		if (!contentRef.current) return;
		view.measureLayout(contentRef.current, (_left, top) =>
			scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) }),
		);
	}

	return { contentRef, scrollToView };
}
