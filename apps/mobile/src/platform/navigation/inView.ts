import { createContext } from 'react';

/** False inside a screen that another covers. Its reads rest until it shows again. */
export const InViewContext = createContext(true);
