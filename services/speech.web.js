// Browsers send speech to a server to recognise it, so here there is no recogniser.
export const openRecognizer = async () => ({ problem: 'unavailable' });
