export const textPage = (page) => ({
  /** Waits on Document detail until the text is in, and gives how many milliseconds that took. */
  async timeReading() {
    const start = performance.now();
    const outcome = page.getByText(/^(Searchable|No text found|The text couldn’t be read)$/);
    await outcome.waitFor({ timeout: 0 });
    const ms = Math.round(performance.now() - start);
    if ((await outcome.textContent()).startsWith('The text')) throw new Error(await outcome.textContent());
    return ms;
  },
  search: (query) => page.getByLabel('Search', { exact: true }).fill(query),
  marked: (word) => page.getByRole('img', { name: `Found: ${word}` }),
});
