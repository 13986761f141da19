import { type ReactNode, useState } from 'react';

import { ChooseFileStep } from '@/components/Import/ChooseFileStep';
import { describeSourceError, type ImportSource } from '@/components/Import/importSource';
import { PasteStep } from '@/components/Import/PasteStep';
import { PreviewStep } from '@/components/Import/PreviewStep';
import { useServices } from '@/context/AppContext';
import { ValidationError } from '@/domain/errors';
import { returnToQueue } from '@/hooks/navigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

export function ImportScreen(): ReactNode {
	const { haptics, logger } = useServices();
	const [source, setSource] = useState<ImportSource>();
	const [isPasting, setIsPasting] = useState(false);
	const [pastedText, setPastedText] = useState('');
	const [errorMessage, setErrorMessage] = useState<string>();
	const { allowNavigation } = useDiscardGuard(isPasting && pastedText !== '');

	function handleLoad(loadedSource: ImportSource): void {
		setErrorMessage(undefined);
		setSource(loadedSource);
	}

	function handleError(error: unknown): void {
		if (!(error instanceof ValidationError)) logger.logError('readImportSource', error);
		haptics.notifyError();
		setErrorMessage(describeSourceError(error));
		setSource(undefined);
	}

	function handleSwitchMethod(): void {
		setErrorMessage(undefined);
		setIsPasting(!isPasting);
	}

	function handleChangeText(text: string): void {
		setErrorMessage(undefined);
		setPastedText(text);
	}

	function handleImported(): void {
		allowNavigation();
		returnToQueue();
	}

	if (source) {
		return (
			<PreviewStep
				source={source}
				onChangeSource={() => setSource(undefined)}
				onError={handleError}
				onImported={handleImported}
			/>
		);
	}

	const stepProps = {
		errorMessage,
		onLoad: handleLoad,
		onError: handleError,
		onSwitchMethod: handleSwitchMethod,
	};
	if (!isPasting) return <ChooseFileStep {...stepProps} />;
	return <PasteStep {...stepProps} text={pastedText} onChangeText={handleChangeText} />;
}
