import { createContext } from 'react';

/** True for a title bar's `trailing`, which is rendered on a brand colour and shares its line with the title. */
export const IsInTitleBarContext = createContext(false);
