export const RunningStrip = () => null;
