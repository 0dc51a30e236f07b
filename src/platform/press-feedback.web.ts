import type * as contract from './press-feedback';

const MARK = { dataSet: { pressable: '' } };

/** A rule in index.html dims it. A style function would have it listen for hover and render at every touch. */
export const withPressFeedback: typeof contract.withPressFeedback = (style) => ({ style, ...MARK });
