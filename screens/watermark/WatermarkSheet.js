export const WatermarkSheet = () => null;
