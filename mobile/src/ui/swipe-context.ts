import { createContext, type RefObject } from 'react';

/** True while the row around is being swiped: a browser ends a drag with a click, which is no tap. */
export const SwipeContext = createContext<RefObject<boolean> | null>(null);
