import { type ReactNode, useState } from 'react';

import { ChooseFileStep } from '@/components/Import/ChooseFileStep';
import type { ImportDraft } from '@/components/Import/importDraft';
import { describeSourceError, type ImportSource } from '@/components/Import/importSource';
import { PasteStep } from '@/components/Import/PasteStep';
import { ReviewSteps } from '@/components/Import/ReviewSteps';
import { SheetStep } from '@/components/Import/SheetStep';
import { useServices } from '@/context/AppContext';
import { ValidationError } from '@/domain/errors';
import type { ImportTable } from '@/domain/import/columns/table';
import { findRememberedLayout, getInitialOptions } from '@/domain/import/plan/importMemory';
import { useSettings } from '@/hooks/useAppState';

interface ImportScreenProps {
	shouldOpenPicker: boolean;
}

/** `picker` is `source` with the system's file picker opened over it. */
type ImportStep = 'picker' | 'source' | 'sheet' | 'review';

export function ImportScreen({ shouldOpenPicker }: ImportScreenProps): ReactNode {
	const { haptics, logger } = useServices();
	const settings = useSettings();
	const [step, setStep] = useState<ImportStep>(shouldOpenPicker ? 'picker' : 'source');
	const [source, setSource] = useState<ImportSource>();
	const [draft, setDraft] = useState<ImportDraft>();
	const [isPasting, setIsPasting] = useState(false);
	const [pastedText, setPastedText] = useState('');
	const [errorMessage, setErrorMessage] = useState<string>();

	function openTable(table: ImportTable, { fileName }: ImportSource): void {
		if (table !== draft?.table) {
			const options = getInitialOptions(table, settings);
			const areOptionsRemembered = !!findRememberedLayout(settings, table.layoutKey);
			setDraft({ fileName, table, options, areOptionsRemembered, choices: new Map() });
		}
		setStep('review');
	}

	function handleLoad(loadedSource: ImportSource): void {
		setErrorMessage(undefined);
		setSource(loadedSource);
		if (loadedSource.tables.length > 1) setStep('sheet');
		else openTable(loadedSource.tables[0], loadedSource);
	}

	function clearSource(message?: string): void {
		setErrorMessage(message);
		setSource(undefined);
		setStep('source');
	}

	function handleError(error: unknown): void {
		if (!(error instanceof ValidationError)) logger.logError('readImportSource', error);
		haptics.notifyError();
		clearSource(describeSourceError(error));
	}

	function handleSwitchMethod(): void {
		clearSource();
		setIsPasting(!isPasting);
	}

	function handleChangeText(text: string): void {
		clearSource();
		setPastedText(text);
	}

	if (step === 'review' && source && draft) {
		return (
			<ReviewSteps
				draft={draft}
				onChange={setDraft}
				onBack={() => setStep(source.tables.length > 1 ? 'sheet' : 'source')}
				onError={handleError}
			/>
		);
	}
	if (step === 'sheet' && source) {
		return (
			<SheetStep
				source={source}
				chosenTable={draft?.table}
				onChoose={(table) => openTable(table, source)}
				onBack={() => setStep('source')}
			/>
		);
	}

	const stepProps = {
		loadedSource: source,
		errorMessage,
		onLoad: handleLoad,
		onError: handleError,
		onSwitchMethod: handleSwitchMethod,
	};
	if (!isPasting) return <ChooseFileStep {...stepProps} shouldOpenPicker={step === 'picker'} />;
	return <PasteStep {...stepProps} text={pastedText} onChangeText={handleChangeText} />;
}
