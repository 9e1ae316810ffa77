export const CompressSheet = () => null;
