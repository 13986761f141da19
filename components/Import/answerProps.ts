import type { ImportQuestions } from '@/domain/import/rows/fileContents';
import type { ImportOptions } from '@/domain/import/rows/options';

export interface AnswerProps {
	questions: ImportQuestions;
	options: ImportOptions;
	onChange: (changes: Partial<ImportOptions>) => void;
}
