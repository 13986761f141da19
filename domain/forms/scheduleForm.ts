import * as z from 'zod';

import type { Schedule } from '@/domain/followUp/schedule';
import { addFieldErrors, type FormSchema } from '@/domain/forms/formSchema';
import { validateSchedule } from '@/domain/settings/scheduleSettings';

const valuesSchema = z.object({
	step1: z.string(),
	step2: z.string(),
	step3: z.string(),
	step4: z.string(),
	skipWeekends: z.boolean(),
});

export type ScheduleValues = z.infer<typeof valuesSchema>;

export function toScheduleValues({ stepDays, skipWeekends }: Schedule): ScheduleValues {
	return {
		step1: String(stepDays[1]),
		step2: String(stepDays[2]),
		step3: String(stepDays[3]),
		step4: String(stepDays[4]),
		skipWeekends,
	};
}

export const scheduleFormSchema: FormSchema<ScheduleValues, Schedule> = valuesSchema.transform(
	({ step1, step2, step3, step4, skipWeekends }, refinement) => {
		const stepDays = { 1: Number(step1), 2: Number(step2), 3: Number(step3), 4: Number(step4) };
		const schedule = { stepDays, skipWeekends };
		addFieldErrors(refinement, validateSchedule(schedule));
		return schedule;
	},
);
