import type { CommandContext } from '@/domain/context';
import { type FieldErrors, ProRequiredError } from '@/domain/errors';
import type { Schedule } from '@/domain/followUp/schedule';
import { reconcileAllInvoices } from '@/domain/records/recordUpdates';
import { updateSettings } from '@/domain/settings/settings';
import { assertValid } from '@/domain/validation';
import { MAX_STEP_DAYS, type RecordCollections } from '@/types/records';

function validateStepDays(dayCount: number, previousDayCount: number): string | undefined {
	if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > MAX_STEP_DAYS) {
		return `Enter 1 to ${MAX_STEP_DAYS} whole days`;
	}
	return dayCount <= previousDayCount ? `Must be more than ${previousDayCount}` : undefined;
}

export function validateSchedule({ stepDays }: Schedule): FieldErrors {
	return {
		step1: validateStepDays(stepDays[1], 0),
		step2: validateStepDays(stepDays[2], stepDays[1]),
		step3: validateStepDays(stepDays[3], stepDays[2]),
		step4: validateStepDays(stepDays[4], stepDays[3]),
	};
}

/** Stores `schedule` and replans every invoice by it. */
export function saveSchedule(
	records: RecordCollections,
	schedule: Schedule,
	context: CommandContext,
): RecordCollections {
	if (!context.isPro) throw new ProRequiredError('saveSchedule requires Pro');
	assertValid(validateSchedule(schedule));
	return reconcileAllInvoices(updateSettings(records, { schedule }), { ...context, schedule });
}
