import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

interface TouchableProps extends PressableProps {
	onPress: () => void;
}

/** Calls `onPress` without the press event, which an optional parameter would otherwise receive. */
export function Touchable({ onPress, ...pressableProps }: TouchableProps): ReactNode {
	return <Pressable {...pressableProps} onPress={() => onPress()} />;
}
