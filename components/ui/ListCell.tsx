import { createContext, type ReactNode, useContext } from 'react';
import type { LayoutChangeEvent, ViewProps } from 'react-native';

import Animated, { FadeOut, LinearTransition } from 'react-native-reanimated';

interface ListCellProps extends ViewProps {
	index: number;
}

export const ROW_TRANSITION_DURATION_MS = 320;

// Reanimated skips layout animations under Reduce Motion.
const MOVE_TRANSITION = LinearTransition.duration(ROW_TRANSITION_DURATION_MS);
const EXIT_ANIMATION = FadeOut.duration(ROW_TRANSITION_DURATION_MS / 2);

/** Reports whether the enclosing list still has a row at `index`. */
export const HasRowContext = createContext<(index: number) => boolean>(() => true);

/** True only around a change of data. Otherwise a cell that scrolling recycles would also slide. */
export const RowTransitionContext = createContext(false);

export function ListCell({ onLayout, ...cellProps }: ListCellProps): ReactNode {
	const hasRow = useContext(HasRowContext);
	const isTransitioning = useContext(RowTransitionContext);

	// FlashList throws on a layout event that arrives after the list has shrunk.
	function handleLayout(event: LayoutChangeEvent): void {
		if (hasRow(cellProps.index)) onLayout?.(event);
	}

	return (
		<Animated.View
			{...cellProps}
			layout={isTransitioning ? MOVE_TRANSITION : undefined}
			exiting={isTransitioning ? EXIT_ANIMATION : undefined}
			onLayout={handleLayout}
		/>
	);
}
