import { useEffect, useEffectEvent, useState } from 'react';

import type { QueryContext } from '@/domain/context';
import type { ImportTable } from '@/domain/import/columns/table';
import { type ImportPlan, planImport } from '@/domain/import/plan/plan';
import type { ClientItem } from '@/domain/import/plan/planItems';
import { readFileContents } from '@/domain/import/reader';
import type { FileContents } from '@/domain/import/rows/fileContents';
import type { ImportOptions } from '@/domain/import/rows/options';
import type { RecordCollections } from '@/types/records';
import { createProgressHandler, scaleProgress } from '@/utils/batches';

export interface ImportReview {
	/** The options that `contents` was read with. */
	options: ImportOptions;
	contents: FileContents;
	plan: ImportPlan;
}

interface ReviewInput {
	table: ImportTable;
	options: ImportOptions;
	rejectedIdentities?: readonly ClientItem[];
	records: RecordCollections;
	context: QueryContext;
}

interface ReviewState {
	/** The latest result, which belongs to earlier options while the table is read again. */
	review?: ImportReview;
	/** Defined only while a long table is being read. */
	fraction?: number;
}

const READING_FRACTION = 0.75;

/** Reads and plans `table` in batches whenever an input changes, and abandons outdated work. */
export function useImportReview(
	{ table, options, rejectedIdentities, records, context }: ReviewInput,
	onError: (error: unknown) => void,
): ReviewState {
	const [state, setState] = useState<ReviewState>({});
	const handleError = useEffectEvent(onError);

	useEffect(() => {
		let isCancelled = false;
		const onProgress = createProgressHandler((fraction) => {
			if (isCancelled) throw new Error(`review cancelled at fraction ${fraction}`);
			setState(({ review }) => ({ review, fraction }));
		});

		async function loadReview(): Promise<void> {
			const onReadProgress = scaleProgress(onProgress, 0, READING_FRACTION);
			const contents = await readFileContents(table, options, context, onReadProgress);
			const onPlanProgress = scaleProgress(onProgress, READING_FRACTION, 1);
			const planInput = { contents, layoutKey: table.layoutKey, rejectedIdentities };
			const plan = await planImport(records, planInput, context, onPlanProgress);
			if (!isCancelled) setState({ review: { options, contents, plan } });
		}

		loadReview().catch((error: unknown) => {
			if (!isCancelled) handleError(error);
		});
		return () => {
			isCancelled = true;
		};
	}, [table, options, rejectedIdentities, records, context]);

	return state;
}
