export const RecorderScreen = () => null;
