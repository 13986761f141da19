import { type ReactNode, useRef, useState } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { ExampleMessage } from '@/components/Templates/ExampleMessage';
import { PlaceholderChips } from '@/components/Templates/PlaceholderChips';
import { TemplateBanner } from '@/components/Templates/TemplateBanner';
import { AppText } from '@/components/ui/AppText';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { TextButton } from '@/components/ui/TextButton';
import { useActions } from '@/context/AppContext';
import { STAGE_LABELS } from '@/domain/followUp/stages';
import { createTemplateFormSchema } from '@/domain/forms/textForms';
import { buildTemplateExample } from '@/domain/messages/exampleMessages';
import { LANGUAGE_LABELS, LANGUAGE_OPTIONS } from '@/domain/messages/languages';
import { findTemplate, getDefaultBody, type Placeholder } from '@/domain/messages/templates';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useSavedToast } from '@/hooks/useSavedToast';
import { type MessageLanguage, messageLanguageSchema, type MessageStage } from '@/types/records';

interface TemplateEditorProps {
	stage: MessageStage;
	/** The form reads it once, so the editor needs a new `key` when it changes. */
	language: MessageLanguage;
	onLanguageChange: (language: MessageLanguage) => void;
}

interface TextSelection {
	start: number;
	end: number;
}

export function TemplateEditor({
	stage,
	language,
	onLanguageChange,
}: TemplateEditorProps): ReactNode {
	const { saveTemplate } = useActions();
	const records = useRecords();
	const context = useQueryContext();
	const showSavedToast = useSavedToast();
	const template = findTemplate(records.templates, { stage, language }, context.locale);
	const defaultBody = getDefaultBody(stage, language);
	const selectionRef = useRef<TextSelection>(undefined);
	// Set only after an insertion: a selection that is always controlled makes the cursor jump.
	const [forcedSelection, setForcedSelection] = useState<TextSelection>();
	const form = useForm({
		resolver: zodResolver(createTemplateFormSchema(stage)),
		defaultValues: { body: template?.body ?? defaultBody },
		mode: 'onChange',
	});
	const body = useWatch({ control: form.control, name: 'body' });
	const { isDirty } = useFormState({ control: form.control });
	const confirmDiscard = useConfirmDiscard(
		isDirty,
		`Your ${LANGUAGE_LABELS[language]} template hasn't been saved.`,
	);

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

	function handleLanguageSelect(value: string): void {
		if (value === language) return;
		confirmDiscard(() => onLanguageChange(messageLanguageSchema.parse(value)));
	}

	async function handleSave(values: { body: string }): Promise<void> {
		await saveTemplate({ stage, language, ...values });
		showSavedToast('Template saved');
	}

	return (
		<FormScreen
			title={STAGE_LABELS[stage]}
			form={form}
			saveLabel='Save template'
			onSave={handleSave}>
			<SelectField
				label='Language'
				options={LANGUAGE_OPTIONS}
				value={language}
				onChange={handleLanguageSelect}
			/>
			<TemplateBanner template={template} language={language} />
			<FormTextField
				control={form.control}
				name='body'
				label='Template'
				multiline
				selection={forcedSelection}
				onSelectionChange={(event) => handleSelectionChange(event.nativeEvent.selection)}
			/>
			<PlaceholderChips stage={stage} onInsert={insertPlaceholder} />
			{body !== defaultBody && (
				<TextButton
					label='Reset to default'
					icon='restore'
					className='-my-1.5 self-start'
					onPress={() => setBody(defaultBody)}
				/>
			)}
			<ExampleMessage
				text={buildTemplateExample(records, { stage, language, body: body.trim() }, context)}
			/>
			<AppText variant='footnote' color='textMuted' className='px-1'>
				A real message has only the parts that apply. Other invoices and your payment instructions
				go at the end, unless you place them yourself.
				{stage === 'promise_follow_up' &&
					' If you use {amount}, add {promised_amount} too, or payment plans get the default text.'}
			</AppText>
		</FormScreen>
	);
}
