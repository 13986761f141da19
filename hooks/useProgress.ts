import { useCallback, useState } from 'react';

import { createProgressHandler, type ProgressHandler } from '@/utils/batches';

type TrackProgress = <Result>(
	task: (onProgress: ProgressHandler) => Promise<Result>,
) => Promise<Result>;

interface Progress {
	/** Defined only while a task has been running for longer than one time slice. */
	fraction: number | undefined;
	trackProgress: TrackProgress;
}

export function useProgress(): Progress {
	const [fraction, setFraction] = useState<number>();
	const trackProgress = useCallback<TrackProgress>(
		(task) => task(createProgressHandler(setFraction)).finally(() => setFraction(undefined)),
		[],
	);
	return { fraction, trackProgress };
}
