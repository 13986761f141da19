import { getFormErrors } from '@/__tests__/support/formErrors';
import { scheduleFormSchema } from '@/domain/forms/scheduleForm';

const VALUES = { step1: '1', step2: '8', step3: '15', step4: '31', skipWeekends: true };

describe('scheduleFormSchema', () => {
	it('should convert the fields to a schedule', () => {
		expect(scheduleFormSchema.parse({ ...VALUES, step2: ' 02 ', step4: '365' })).toEqual({
			stepDays: { 1: 1, 2: 2, 3: 15, 4: 365 },
			skipWeekends: true,
		});
	});

	it.each(['', '0', '-40', '366', '40.5', 'soon'])('should reject "%s" days', (step4) => {
		expect(getFormErrors(scheduleFormSchema.safeParse({ ...VALUES, step4 }))).toEqual({
			step4: 'Enter 1 to 365 whole days',
		});
	});

	it.each(['8', '7'])('should reject %s days after a step of 8 days', (step3) => {
		expect(getFormErrors(scheduleFormSchema.safeParse({ ...VALUES, step3 }))).toEqual({
			step3: 'Must be more than 8',
		});
	});
});
