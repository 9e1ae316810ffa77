// Takes the place of services/speech in the browser's test build. A test can set
// `window.speechStandIn = { problem }` to have it fail.
const DELAY_MS = 300;

export const STAND_IN_TEXT = 'This is the fixed text of the speech stand-in.';

export async function openRecognizer() {
  return {
    async recognize(uri, { onPhrase }) {
      await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
      const { problem = null } = globalThis.speechStandIn ?? {};
      if (!problem) onPhrase(STAND_IN_TEXT);
      return problem;
    },
  };
}
