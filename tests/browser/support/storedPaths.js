/** The path of every file in the origin's storage. Runs in the page, so it uses nothing from outside. */
export async function storedPaths() {
  function noneIfDeletedMeanwhile(error) {
    if (error.name !== 'NotFoundError') throw error;
    return [];
  }
  async function filesIn(folder, prefix) {
    const paths = [];
    for await (const [name, entry] of folder) {
      if (entry.kind === 'file') paths.push(prefix + name);
      else paths.push(...(await filesIn(entry, `${prefix}${name}/`).catch(noneIfDeletedMeanwhile)));
    }
    return paths;
  }
  return (await filesIn(await navigator.storage.getDirectory(), '')).sort();
}
