import type { ImportQuestions } from '@/domain/import/fileContents';
import type { ImportOptions } from '@/domain/import/options';

export interface AnswerProps {
	questions: ImportQuestions;
	options: ImportOptions;
	onChange: (changes: Partial<ImportOptions>) => void;
}
