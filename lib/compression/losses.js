/** What goes for good if a compression result replaces its original. */
export function lossesOf({ original, compressed, bilevel, renderedPages }) {
  const isRedrawn = renderedPages.length > 0;
  const losses = {
    detail: isRedrawn,
    colour: isRedrawn && bilevel,
    text: isRedrawn && mayHaveText(original),
    unmarked: hasUnmarkedVersion(original) && !hasUnmarkedVersion(compressed),
  };
  return Object.keys(losses).filter((name) => losses[name]);
}

const hasUnmarkedVersion = ({ marks, pages, unmarkedUri }) =>
  marks.length > 0 && (pages.length > 0 || Boolean(unmarkedUri));

/** A scan has none, even once it has lost its stored pages. */
export const mayHaveText = ({ pages, source }) => pages.length === 0 && source !== 'scan';
