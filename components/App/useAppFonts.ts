import { useEffect } from 'react';

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { useFonts } from 'expo-font';

import { useServices } from '@/context/AppContext';
import { FONT_FAMILIES } from '@/utils/theme';

/** Returns true once the bundled fonts have loaded, or have failed and left the system font. */
export function useAppFonts(): boolean {
	const { logger } = useServices();
	const [isLoaded, error] = useFonts({
		[FONT_FAMILIES.regular]: Figtree_400Regular,
		[FONT_FAMILIES.medium]: Figtree_500Medium,
		[FONT_FAMILIES.semibold]: Figtree_600SemiBold,
		[FONT_FAMILIES.bold]: Figtree_700Bold,
		[FONT_FAMILIES.mono]: SpaceMono_400Regular,
		...MaterialCommunityIcons.font,
	});

	useEffect(() => {
		if (error) logger.logError('loadFonts', error);
	}, [logger, error]);

	return isLoaded || error !== null;
}
