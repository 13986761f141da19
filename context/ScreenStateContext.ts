import { createContext } from 'react';

import type { StateStore } from '@/store/appState';

/** The enclosing screen's copy of the app state. Undefined outside the stack. */
export const ScreenStateContext = createContext<StateStore | undefined>(undefined);
