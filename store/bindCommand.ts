import type { CommandContext } from '@/domain/context';
import { type RecordChange } from '@/domain/records/undo';
import type { RecordWriter } from '@/store/recordWriter';
import type { RecordCollections } from '@/types/records';

type Command<Input> = (
	records: RecordCollections,
	input: Input,
	context: CommandContext,
) => RecordCollections;

/** Resolves once the change is stored and published. Rejects with a domain or storage error. */
export type RecordAction<Input> = (input: Input) => Promise<RecordChange>;

export function bindCommand<Input>(
	writer: RecordWriter,
	command: Command<Input>,
): RecordAction<Input> {
	return (input) => writer.commitRecords((records, context) => command(records, input, context));
}
