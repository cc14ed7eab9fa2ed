export const OffsetScreen = () => null;
