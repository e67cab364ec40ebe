import {createContext} from 'react';

export const ToastVisibilityContext = createContext(false);

/** `reserveHeight(height)` keeps toasts above `height` points and returns a release function. */
export const ReserveHeightContext = createContext(null);
