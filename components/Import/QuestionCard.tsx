import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { type Choice, ChoiceChips } from '@/components/ui/ChoiceChips';
import { ListRow } from '@/components/ui/ListRow';

interface QuestionCardProps<Value> {
	question: string;
	explanation: string;
	choices: readonly Choice<Value>[];
	value: Value | undefined;
	onChange: (value: Value) => void;
}

export function QuestionCard<Value>({
	question,
	explanation,
	...chipProps
}: QuestionCardProps<Value>): ReactNode {
	const isAnswered = chipProps.value !== undefined;
	return (
		<Card className='px-4 pb-4 pt-1'>
			<ListRow
				icon={isAnswered ? 'check' : 'help'}
				tone={isAnswered ? 'success' : 'warning'}
				title={question}
				subtitle={explanation}
			/>
			<ChoiceChips label={question} {...chipProps} />
		</Card>
	);
}
