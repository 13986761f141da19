import { createContext, type ReactNode, useContext } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
	index: number;
}

/** Reports whether the enclosing list still has a row at `index`. */
export const HasRowContext = createContext<(index: number) => boolean>(() => true);

/** Drops a layout event that arrives after the list has shrunk, on which FlashList throws. */
export function ListCell({ onLayout, ...cellProps }: ListCellProps): ReactNode {
	const hasRow = useContext(HasRowContext);

	function handleLayout(event: LayoutChangeEvent): void {
		if (hasRow(cellProps.index)) onLayout?.(event);
	}

	return <View {...cellProps} onLayout={handleLayout} />;
}
