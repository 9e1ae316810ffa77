export const RecordingScreen = () => null;
