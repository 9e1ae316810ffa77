export async function loadDrafts() {}
