import { useEffect, useEffectEvent, useState } from 'react';

import type { QueryContext } from '@/domain/context';
import type { ImportTable } from '@/domain/import/columns/table';
import {
	EMPTY_CONTENTS,
	type FileContents,
	readFileContents,
} from '@/domain/import/rows/fileContents';
import type { ImportOptions } from '@/domain/import/rows/options';
import { yieldToEventLoop } from '@/utils/batches';

interface FileContentsState {
	/** The latest result. While `progress` is set, it belongs to earlier options. */
	contents: FileContents;
	/** From 0 to 1 while the table is being read. */
	progress?: number;
}

/** Reads `table` in batches whenever `options` change, and abandons a read that is out of date. */
export function useFileContents(
	table: ImportTable,
	options: ImportOptions,
	context: QueryContext,
	onError: (error: unknown) => void,
): FileContentsState {
	const [result, setResult] = useState<{ options: ImportOptions; contents: FileContents }>();
	const [progress, setProgress] = useState(0);
	const handleError = useEffectEvent(onError);

	useEffect(() => {
		let isCancelled = false;

		async function handleProgress(fraction: number): Promise<void> {
			if (isCancelled) throw new Error(`read cancelled at fraction ${fraction}`);
			setProgress(fraction);
			await yieldToEventLoop();
		}

		readFileContents(table, options, context, handleProgress).then(
			(contents) => {
				if (isCancelled) return;
				setResult({ options, contents });
				setProgress(0);
			},
			(error: unknown) => {
				if (!isCancelled) handleError(error);
			},
		);
		return () => {
			isCancelled = true;
		};
	}, [table, options, context]);

	return {
		contents: result?.contents ?? EMPTY_CONTENTS,
		progress: result?.options === options ? undefined : progress,
	};
}
