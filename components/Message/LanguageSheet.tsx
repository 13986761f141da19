import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { getClientLanguage, LANGUAGE_LABELS, MESSAGE_LANGUAGES } from '@/domain/messages/languages';
import { useQueryContext } from '@/hooks/useAppState';
import type { Client, MessageLanguage } from '@/types/records';

interface LanguageSheetProps {
	client: Client;
	onChange: (language: MessageLanguage) => void;
	onClose: () => void;
}

export function LanguageSheet({ client, onChange, onClose }: LanguageSheetProps): ReactNode {
	const selectedLanguage = getClientLanguage(client, useQueryContext().locale);

	function renderOption(language: MessageLanguage): ReactNode {
		const isSelected = language === selectedLanguage;
		return (
			<Touchable
				key={language}
				role='radio'
				aria-checked={isSelected}
				onPress={isSelected ? onClose : () => onChange(language)}
				className='min-h-12 flex-row items-center justify-between py-2 active:opacity-60'>
				<AppText variant={isSelected ? 'label' : 'body'}>{LANGUAGE_LABELS[language]}</AppText>
				{isSelected && <Icon name='check' size={22} color='primary' />}
			</Touchable>
		);
	}

	return (
		<Sheet
			title='Message language'
			subtitle={`For every message to ${client.name}`}
			onClose={onClose}>
			<View role='radiogroup' aria-label='Language'>
				<RowGroup>{MESSAGE_LANGUAGES.map(renderOption)}</RowGroup>
			</View>
		</Sheet>
	);
}
