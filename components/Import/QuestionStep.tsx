import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Question } from '@/components/Import/questions';
import { StepScreen } from '@/components/Import/StepScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { RadioCard } from '@/components/ui/RadioCard';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface QuestionStepProps<Answer> {
	question: Question<Answer>;
	initialAnswer?: Answer;
	/** Shown below the choices. */
	children?: ReactNode;
	onAnswer: (answer: Answer) => void;
	onBack: () => void;
}

export function QuestionStep<Answer>({
	question: { icon, text, explanation, choices },
	initialAnswer,
	children,
	onAnswer,
	onBack,
}: QuestionStepProps<Answer>): ReactNode {
	const [selectedIndex, setSelectedIndex] = useState(() =>
		choices.findIndex(({ answer }) => answer === initialAnswer),
	);
	const selectedChoice = choices[selectedIndex];
	useAnnouncement(text);

	return (
		<StepScreen
			title='Import invoices'
			onBack={onBack}
			footer={
				<Button
					label='Continue'
					isDisabled={!selectedChoice}
					onPress={() => selectedChoice && onAnswer(selectedChoice.answer)}
				/>
			}>
			<ScrollContent>
				<View className='mb-2 mt-3 gap-2'>
					<IconTile icon={icon} tone='info' />
					<AppText role='heading' variant='title' className='mt-2'>
						{text}
					</AppText>
					<AppText color='textMuted'>{explanation}</AppText>
				</View>
				<View role='radiogroup' aria-label={text} className='gap-2'>
					{choices.map(({ label, detail }, index) => (
						<RadioCard
							key={`${label} ${detail}`}
							title={label}
							subtitle={detail}
							isSelected={index === selectedIndex}
							onPress={() => setSelectedIndex(index)}
						/>
					))}
				</View>
				{children}
			</ScrollContent>
		</StepScreen>
	);
}
