import { type RefObject, useCallback, useState } from 'react';

import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';

import { ROW_TRANSITION_DURATION_MS } from '@/components/ui/ListCell';
import type { Queue } from '@/domain/followUp/queue';

interface QueueTransition {
	displayedQueue: Queue;
	isTransitioning: boolean;
}

/**
 * Delays a new `queue` until the screen has focus and the list is prepared to animate it.
 * `prepareForLayoutAnimationRender` keeps a removed row's cell from being recycled for another row.
 */
export function useQueueTransition<Row>(
	queue: Queue,
	listRef: RefObject<FlashListRef<Row> | null>,
): QueueTransition {
	const [displayedQueue, setDisplayedQueue] = useState(queue);
	const [previousQueue, setPreviousQueue] = useState(queue);

	useFocusEffect(
		useCallback(() => {
			if (queue === previousQueue) return undefined;

			listRef.current?.prepareForLayoutAnimationRender();
			setDisplayedQueue(queue);
			const timer = setTimeout(() => setPreviousQueue(queue), ROW_TRANSITION_DURATION_MS);
			return () => clearTimeout(timer);
		}, [queue, previousQueue, listRef]),
	);

	return { displayedQueue, isTransitioning: queue !== previousQueue };
}
