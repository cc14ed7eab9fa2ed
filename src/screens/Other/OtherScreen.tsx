export const OtherScreen = () => null;
