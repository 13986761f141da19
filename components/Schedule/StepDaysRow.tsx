import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type UseFormReturn, useWatch } from 'react-hook-form';

import { SHORT_STAGE_LABELS, STAGE_APPEARANCES } from '@/components/Invoice/invoiceAppearance';
import { AppText } from '@/components/ui/AppText';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import type { Schedule } from '@/domain/followUp/schedule';
import { REMINDER_STEPS, STEP_STAGES } from '@/domain/followUp/sequence';
import type { ScheduleValues } from '@/domain/forms/scheduleForm';
import { useLayout } from '@/hooks/useLayout';
import type { ReminderStep } from '@/types/records';

interface StepDaysRowProps {
	form: UseFormReturn<ScheduleValues, unknown, Schedule>;
	step: ReminderStep;
}

export function StepDaysRow({ form, step }: StepDaysRowProps): ReactNode {
	const { isCompact } = useLayout();
	const dayCountText = useWatch({ control: form.control, name: `step${step}` });
	const stage = STEP_STAGES[step];
	const nextStep = REMINDER_STEPS.find((candidate) => candidate > step);
	return (
		<View className={isCompact ? undefined : 'flex-row gap-3'}>
			<View className={isCompact ? undefined : 'flex-1'}>
				<ListRow
					{...STAGE_APPEARANCES[stage]}
					title={SHORT_STAGE_LABELS[stage]}
					subtitle={`Step ${step}`}
				/>
			</View>
			<FormTextField
				control={form.control}
				name={`step${step}`}
				label={`Step ${step}, days after the due date`}
				isLabelHidden
				variant='amount'
				keyboardType='number-pad'
				selectTextOnFocus
				trailing={
					<AppText variant='caption' color='textMuted'>
						{dayCountText === '1' ? 'day' : 'days'}
					</AppText>
				}
				onNext={nextStep && (() => form.setFocus(`step${nextStep}`))}
				className={isCompact ? 'pb-3' : 'w-36 py-2'}
			/>
		</View>
	);
}
