export { reviewGlyphs } from './glyphs';
export { loadStandIn, standInFor } from './standInFonts';
