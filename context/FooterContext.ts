import { createContext } from 'react';

/** The height in points that the screen's footer covers above an open keyboard. */
export const FooterContext = createContext(0);
