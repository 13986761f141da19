import { createContext, type ReactNode, useContext } from 'react';
import type { LayoutChangeEvent, ViewProps } from 'react-native';

import Animated, {
	type CSSTransitionProperties,
	FadeOut,
	useReducedMotion,
} from 'react-native-reanimated';

interface ListCellProps extends ViewProps {
	index: number;
}

export const ROW_TRANSITION_DURATION_MS = 320;

const EXIT_ANIMATION = FadeOut.duration(ROW_TRANSITION_DURATION_MS / 2);

/** Reports whether the enclosing list still has a row at `index`. */
export const HasRowContext = createContext<(index: number) => boolean>(() => true);

/** True only around a change of data. Otherwise a cell that scrolling recycles would also slide. */
export const RowTransitionContext = createContext(false);

export function ListCell({ onLayout, style, ...cellProps }: ListCellProps): ReactNode {
	const hasRow = useContext(HasRowContext);
	const isMotionReduced = useReducedMotion();
	const isAnimated = useContext(RowTransitionContext) && !isMotionReduced;

	// Always declared: on a phone, a transition that is added later starts from `top: 'auto'`.
	const moveTransition: CSSTransitionProperties = {
		transitionProperty: 'top',
		transitionDuration: isAnimated ? ROW_TRANSITION_DURATION_MS : 0,
	};

	// FlashList throws on a layout event that arrives after the list has shrunk.
	function handleLayout(event: LayoutChangeEvent): void {
		if (hasRow(cellProps.index)) onLayout?.(event);
	}

	return (
		<Animated.View
			{...cellProps}
			style={[style, moveTransition]}
			exiting={isAnimated ? EXIT_ANIMATION : undefined}
			onLayout={handleLayout}
		/>
	);
}
