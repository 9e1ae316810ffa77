export const CodesScreen = () => null;
