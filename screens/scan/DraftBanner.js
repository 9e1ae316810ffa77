export const DraftBanner = () => null;
