import {createContext} from 'react';

/** True inside the content of a sheet. */
export const InsideSheetContext = createContext(false);

/** The state setter for the number of mounted sheets. */
export const SetSheetCountContext = createContext(null);
