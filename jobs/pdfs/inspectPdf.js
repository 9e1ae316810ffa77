export async function inspectPdf() {}
