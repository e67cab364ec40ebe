import {createContext} from 'react';

export const ToastVisibilityContext = createContext(false);
