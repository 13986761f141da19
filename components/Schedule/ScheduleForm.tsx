import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { shallow } from 'zustand/shallow';

import { StepDaysRow } from '@/components/Schedule/StepDaysRow';
import { AppText } from '@/components/ui/AppText';
import { FormScreen } from '@/components/ui/FormScreen';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextButton } from '@/components/ui/TextButton';
import { useActions } from '@/context/AppContext';
import { DEFAULT_SCHEDULE, type Schedule } from '@/domain/followUp/schedule';
import { MIN_REMINDER_INTERVAL_DAYS, REMINDER_STEPS } from '@/domain/followUp/sequence';
import { scheduleFormSchema, toScheduleValues } from '@/domain/forms/scheduleForm';
import { useQueryContext } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';

const DEFAULT_SCHEDULE_VALUES = toScheduleValues(DEFAULT_SCHEDULE);

export function ScheduleForm(): ReactNode {
	const { saveSchedule } = useActions();
	const showSavedToast = useSavedToast();
	const form = useForm({
		resolver: zodResolver(scheduleFormSchema),
		defaultValues: toScheduleValues(useQueryContext().schedule),
	});
	const isDefaultSchedule = shallow(useWatch({ control: form.control }), DEFAULT_SCHEDULE_VALUES);

	async function handleSave(schedule: Schedule): Promise<void> {
		await saveSchedule(schedule);
		showSavedToast('Schedule saved');
	}

	return (
		<FormScreen
			title='Follow-up schedule'
			form={form}
			saveLabel='Save schedule'
			onSave={handleSave}>
			<AppText color='textMuted' className='px-1'>
				Choose how many days after the due date each reminder is due. It applies to all your
				invoices.
			</AppText>
			<RowGroup>
				{REMINDER_STEPS.map((step) => (
					<StepDaysRow key={step} form={form} step={step} />
				))}
			</RowGroup>
			<AppText variant='footnote' color='textMuted' className='px-1'>
				Reminders always stay at least {MIN_REMINDER_INTERVAL_DAYS} days apart.
			</AppText>
			<RowGroup>
				<Controller
					control={form.control}
					name='skipWeekends'
					render={({ field: { value, onChange } }) => (
						<SwitchRow
							title='Skip weekends'
							subtitle='A Saturday or Sunday moves to Monday'
							value={value}
							onChange={onChange}
						/>
					)}
				/>
			</RowGroup>
			{!isDefaultSchedule && (
				<TextButton
					label='Reset to default'
					icon='restore'
					onPress={() => form.reset(DEFAULT_SCHEDULE_VALUES, { keepDefaultValues: true })}
				/>
			)}
		</FormScreen>
	);
}
