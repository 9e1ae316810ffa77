export const renderedPreview = async (path) => path;
