import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Replaces the library's handle, which screen readers announce as a slider that does nothing. */
export function SheetHandle(): ReactNode {
	return <View className='my-2 h-1 w-10 self-center rounded-full bg-borderStrong' />;
}
