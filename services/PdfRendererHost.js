export const PdfRendererHost = () => null;
