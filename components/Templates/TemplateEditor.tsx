import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { ExampleMessage } from '@/components/Templates/ExampleMessage';
import { Chip } from '@/components/ui/Chip';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { TextButton } from '@/components/ui/TextButton';
import { useActions } from '@/context/AppContext';
import { STAGE_LABELS } from '@/domain/followUp/stages';
import { createTemplateFormSchema } from '@/domain/forms/textForms';
import { getTemplateBody, type Placeholder, STAGE_PLACEHOLDERS } from '@/domain/messages/templates';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';
import { DEFAULT_MESSAGE_BODIES } from '@/templates/messageTexts';
import type { MessageStage } from '@/types/records';

interface TemplateEditorProps {
	stage: MessageStage;
}

interface TextSelection {
	start: number;
	end: number;
}

const PLACEHOLDER_LABELS: Record<Placeholder, string> = {
	client: 'Client',
	number: 'Invoice number',
	amount: 'Amount',
	due_date: 'Due date',
	days_overdue: 'Days overdue',
	promised_date: 'Promised date',
};

export function TemplateEditor({ stage }: TemplateEditorProps): ReactNode {
	const { saveTemplate } = useActions();
	const { templates, settings } = useRecords();
	const { isPro } = useQueryContext();
	const showSavedToast = useSavedToast();
	const selectionRef = useRef<TextSelection>(undefined);
	// Set only after an insertion: a selection that is always controlled makes the cursor jump.
	const [forcedSelection, setForcedSelection] = useState<TextSelection>();
	const form = useForm({
		resolver: zodResolver(createTemplateFormSchema(stage)),
		defaultValues: { body: getTemplateBody(templates, stage, isPro) },
		mode: 'onChange',
	});
	const body = useWatch({ control: form.control, name: 'body' });

	function setBody(text: string): void {
		form.setValue('body', text, { shouldDirty: true, shouldValidate: true });
	}

	function insertPlaceholder(placeholder: Placeholder): void {
		const { start, end } = selectionRef.current ?? { start: body.length, end: body.length };
		const textBeforeCursor = `${body.slice(0, start)}{${placeholder}}`;
		selectionRef.current = { start: textBeforeCursor.length, end: textBeforeCursor.length };
		setBody(textBeforeCursor + body.slice(end));
		setForcedSelection(selectionRef.current);
		form.setFocus('body');
	}

	function handleSelectionChange(selection: TextSelection): void {
		selectionRef.current = selection;
		setForcedSelection(undefined);
	}

	async function handleSave(values: { body: string }): Promise<void> {
		await saveTemplate({ stage, ...values });
		showSavedToast('Template saved');
	}

	return (
		<FormScreen
			title={STAGE_LABELS[stage]}
			form={form}
			saveLabel='Save template'
			onSave={handleSave}>
			<FormTextField
				control={form.control}
				name='body'
				label='Template'
				multiline
				selection={forcedSelection}
				onSelectionChange={(event) => handleSelectionChange(event.nativeEvent.selection)}
			/>
			<View className='-my-1.5 flex-row flex-wrap gap-x-2'>
				{STAGE_PLACEHOLDERS[stage].map((placeholder) => (
					<Chip
						key={placeholder}
						label={PLACEHOLDER_LABELS[placeholder]}
						icon='plus'
						hint='Inserts it at the cursor'
						onPress={() => insertPlaceholder(placeholder)}
					/>
				))}
			</View>
			{body !== DEFAULT_MESSAGE_BODIES[stage] && (
				<TextButton
					label='Reset to default'
					icon='restore'
					className='-my-1.5 self-start'
					onPress={() => setBody(DEFAULT_MESSAGE_BODIES[stage])}
				/>
			)}
			<ExampleMessage body={body} sender={settings} />
		</FormScreen>
	);
}
