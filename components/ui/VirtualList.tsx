import {
	type ReactElement,
	type ReactNode,
	type RefObject,
	useCallback,
	useEffect,
	useRef,
} from 'react';
import { View } from 'react-native';

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HasRowContext, ListCell, RowTransitionContext } from '@/components/ui/ListCell';

interface VirtualListProps<Item> {
	items: readonly Item[];
	getKey: (item: Item) => string;
	/** Rows of one type are recycled for each other. */
	getType?: (item: Item) => string;
	renderRow: (item: Item) => ReactElement;
	header?: ReactElement;
	footer?: ReactElement;
	emptyState?: ReactElement;
	/** The list returns to its top when this changes. */
	scrollResetKey?: string;
	/** While it is true, rows slide to a new position and fade when they are removed. */
	isTransitioning?: boolean;
	ref?: RefObject<FlashListRef<Item> | null>;
}

/** Lets the last row scroll clear of the floating button and a toast. */
const BOTTOM_CLEARANCE = 140;

export function VirtualList<Item>({
	items,
	getKey,
	getType,
	renderRow,
	header,
	footer,
	emptyState,
	scrollResetKey,
	isTransitioning = false,
	ref,
}: VirtualListProps<Item>): ReactNode {
	const insets = useSafeAreaInsets();
	const defaultRef = useRef<FlashListRef<Item>>(null);
	const listRef = ref ?? defaultRef;
	const hasRow = useCallback((index: number) => !!listRef.current?.getLayout(index), [listRef]);
	const renderItem = useCallback(({ item }: { item: Item }) => renderRow(item), [renderRow]);

	useEffect(() => {
		listRef.current?.scrollToTop({ animated: false });
	}, [scrollResetKey, listRef]);

	return (
		<View className='mx-auto w-full max-w-column flex-1'>
			<HasRowContext value={hasRow}>
				<RowTransitionContext value={isTransitioning}>
					<FlashList
						ref={listRef}
						data={items}
						keyExtractor={getKey}
						getItemType={getType}
						renderItem={renderItem}
						CellRendererComponent={ListCell}
						ListHeaderComponent={header}
						ListFooterComponent={footer}
						ListEmptyComponent={emptyState}
						// By default the list would follow a row that a save moves to another section.
						maintainVisibleContentPosition={{ disabled: true }}
						keyboardShouldPersistTaps='handled'
						keyboardDismissMode='on-drag'
						contentContainerStyle={{
							paddingHorizontal: 16,
							paddingTop: 4,
							paddingBottom: insets.bottom + BOTTOM_CLEARANCE,
						}}
					/>
				</RowTransitionContext>
			</HasRowContext>
		</View>
	);
}
