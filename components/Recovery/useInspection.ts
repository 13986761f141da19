import { useEffect, useState } from 'react';

import { useActions, useServices } from '@/context/AppContext';
import { useRecords } from '@/hooks/useAppState';
import { useProgress } from '@/hooks/useProgress';
import type { StorageInspection } from '@/store/recordWriter';
import type { RecordCollections } from '@/types/records';

type InspectionState =
	| { status: 'reading'; fraction: number }
	| { status: 'failed'; retryInspection: () => void }
	| { status: 'ready'; inspection: StorageInspection };

interface InspectionResult {
	/** The published records at the time. A later commit makes the result stale. */
	records: RecordCollections;
	/** Absent when storage rejected the listing of its keys. */
	inspection?: StorageInspection;
}

/** Inspects storage, and again after each commit unless `isPaused`. */
export function useInspection(isPaused: boolean): InspectionState {
	const records = useRecords();
	const { inspectStorage } = useActions();
	const { logger } = useServices();
	const { fraction = 0, trackProgress } = useProgress();
	const [result, setResult] = useState<InspectionResult>();
	const isCurrent = result !== undefined && (isPaused || result.records === records);

	useEffect(() => {
		if (isCurrent) return;
		trackProgress(inspectStorage).then(
			(inspection) => setResult({ records, inspection }),
			(error: unknown) => {
				logger.logError('inspectStorage', error);
				setResult({ records });
			},
		);
	}, [isCurrent, records, inspectStorage, trackProgress, logger]);

	if (!isCurrent) return { status: 'reading', fraction };
	if (!result.inspection) return { status: 'failed', retryInspection: () => setResult(undefined) };
	return { status: 'ready', inspection: result.inspection };
}
