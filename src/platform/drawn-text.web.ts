import type * as contract from './drawn-text';

// A rule in public/index.html draws the letters, so they stay out of a control's label, Find and copied text.
export const drawnText: typeof contract.drawnText = (letters) => ({ children: null, dataSet: { drawn: letters } });
