/** SVG paths in a 64 by 64 view box. */
export const LOGO_PATHS = {
  roof: 'M14 29l18-15 18 15',
  book: 'M17 34q7-2 13.5 2v15q-6.5-4-13.5-2zM47 34q-7-2-13.5 2v15q6.5-4 13.5-2z',
};
