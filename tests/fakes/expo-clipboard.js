export const clipboard = { text: null };

export async function setStringAsync(text) {
  clipboard.text = text;
  return true;
}
