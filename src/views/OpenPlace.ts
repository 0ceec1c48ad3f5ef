import { createContext } from 'react';

/** How a row opens its place. Only screens navigate, so the screen supplies it. */
export const OpenPlace = createContext((_placeId: string) => {});
