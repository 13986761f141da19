import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { clsx } from 'clsx';

import { SHADOWS } from '@/utils/theme';

/** The caller sets the padding. */
export function Card({ className, ...viewProps }: Omit<ViewProps, 'style'>): ReactNode {
	return (
		<View
			className={clsx('rounded-card border border-border bg-surface', className)}
			style={{ boxShadow: SHADOWS.card }}
			{...viewProps}
		/>
	);
}
