import { type CSSProperties, type ReactElement, type SyntheticEvent, useState } from 'react';
import { Modal } from 'react-native';

import { lightFormat } from 'date-fns/lightFormat';

import { usePalette } from '@/context/ThemeContext';
import type { DateTimeDialogProps } from '@/services/services';
import { toIsoDate, toLocalInstant } from '@/utils/calendar';
import { FONT_FAMILIES } from '@/utils/theme';

/** Without a maximum, a date input accepts a six-digit year. */
const MAX_DATE = '9999-12-31';

export function BrowserDateTimeDialog({
	mode,
	title,
	value,
	minimumDate,
	maximumDate,
	onConfirm,
	onCancel,
}: DateTimeDialogProps): ReactElement {
	const isDateMode = mode === 'date';
	const [text, setText] = useState(isDateMode ? toIsoDate(value) : lightFormat(value, 'HH:mm'));
	const palette = usePalette();
	const dateRange = {
		min: minimumDate && toIsoDate(minimumDate),
		max: maximumDate ? toIsoDate(maximumDate) : MAX_DATE,
	};

	function handleSubmit(event: SyntheticEvent): void {
		event.preventDefault();
		onConfirm(isDateMode ? toLocalInstant(text) : toLocalInstant(toIsoDate(value), text));
	}

	return (
		<Modal transparent onRequestClose={onCancel}>
			<div style={styles.backdrop}>
				<form
					style={{ ...styles.form, background: palette.surface, color: palette.text }}
					onSubmit={handleSubmit}>
					<label style={styles.label}>
						{title}
						<input
							required
							autoFocus
							type={mode}
							value={text}
							{...(isDateMode && dateRange)}
							style={{ ...styles.input, borderColor: palette.borderStrong }}
							onChange={(event) => setText(event.target.value)}
						/>
					</label>
					<button
						type='button'
						style={{ ...styles.button, background: palette.surfaceMuted, color: palette.text }}
						onClick={onCancel}>
						Cancel
					</button>
					<button
						type='submit'
						style={{ ...styles.button, background: palette.primary, color: palette.onPrimary }}>
						Done
					</button>
				</form>
			</div>
		</Modal>
	);
}

const styles = {
	backdrop: { display: 'grid', flex: 1, placeItems: 'center', background: '#00000080' },
	form: {
		display: 'grid',
		gridTemplateColumns: '1fr 1fr',
		gap: 12,
		width: 260,
		padding: 20,
		borderRadius: 24,
	},
	label: { display: 'grid', gridColumn: '1 / -1', gap: 12, font: `18px ${FONT_FAMILIES.bold}` },
	input: {
		height: 48,
		padding: '0 12px',
		borderWidth: 1,
		borderStyle: 'solid',
		borderRadius: 12,
		font: `16px ${FONT_FAMILIES.regular}`,
	},
	button: {
		height: 48,
		border: 0,
		borderRadius: 14,
		font: `16px ${FONT_FAMILIES.semibold}`,
		cursor: 'pointer',
	},
} satisfies Record<string, CSSProperties>;
