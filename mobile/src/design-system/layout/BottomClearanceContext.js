import {createContext} from 'react';

/** The padding that scrolling content needs to end above the home bar and the floating button. */
export const BottomClearanceContext = createContext(0);
