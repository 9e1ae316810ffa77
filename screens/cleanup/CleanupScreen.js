export const CleanupScreen = () => null;
