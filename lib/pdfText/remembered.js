/** `work(text)`, done once for each text. */
export function remembered(work) {
  const results = new Map();
  return (text) => {
    if (!results.has(text)) results.set(text, work(text));
    return results.get(text);
  };
}
