import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Replaces the library's background, which screen readers announce as a slider. */
export function SheetBackground(): ReactNode {
	return <View className='absolute inset-0 rounded-t-sheet bg-background' />;
}
