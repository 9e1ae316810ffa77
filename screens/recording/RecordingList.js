export const RecordingList = () => null;
