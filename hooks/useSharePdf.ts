import { delay } from 'es-toolkit/promise';

import { useServices } from '@/context/AppContext';
import { useTask } from '@/hooks/useTask';
import type { PdfFile } from '@/types/files';

interface PdfSharing {
	isBusy: boolean;
	sharePdf: (buildFile: () => PdfFile, failureMessage?: string) => void;
}

/** A share can finish between the two taps of a double tap. */
const MIN_BUSY_DURATION_MS = 500;

export function useSharePdf(): PdfSharing {
	const { sharing } = useServices();
	const { isBusy, runTask } = useTask();

	function sharePdf(
		buildFile: () => PdfFile,
		failureMessage = "Couldn't create the PDF, try again",
	): void {
		runTask(
			() => Promise.all([sharing.sharePdf(buildFile()), delay(MIN_BUSY_DURATION_MS)]),
			failureMessage,
		);
	}

	return { isBusy, sharePdf };
}
