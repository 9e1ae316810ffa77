// This folder is built into pdf.js by scripts/generate/pdfjs.js, and imports nothing else of the app.

/** Classes of pdf.js's worker that it does not export. It puts them here as it starts. */
export const core = {};
