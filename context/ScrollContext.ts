import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls a view to the top of the enclosing `ScrollContent` or `Sheet`. Undefined outside one. */
export const ScrollContext = createContext<((view: View) => void) | undefined>(undefined);
