import { createStore } from 'zustand/vanilla';

/** How many screens lie over the tabs. With any, the top left corner holds a back chevron. */
export const openLayers = createStore(() => 0);
