import { createContext } from 'react';

/** True under the lock screen. Controls then ignore a hardware keyboard, which no view can block. */
export const InertContext = createContext(false);
