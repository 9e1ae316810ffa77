export const routeForLink = ({ path }) => path;

/** Files come by being dropped on the app. */
export function watchIncomingFiles(onArrival) {
  function receive(event) {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // The browser would leave the app to show the file.
    event.preventDefault();
    if (event.type !== 'drop') return;
    const files = Array.from(event.dataTransfer.files, (file) => ({
      uri: URL.createObjectURL(file),
      name: file.name,
    }));
    onArrival(async () => files);
  }
  const stopping = new AbortController();
  const listen = (type, listener) => addEventListener(type, listener, { signal: stopping.signal });
  for (const type of ['dragover', 'drop']) listen(type, receive);
  // A picture dragged from the app itself would come back as a file.
  listen('dragstart', (event) => event.target instanceof HTMLImageElement && event.preventDefault());
  return () => stopping.abort();
}
