import { createContext } from 'react';

/** The height of what floats above the tab bar, such as a running timer. */
export const TabBarAccessoryHeightContext = createContext(0);
