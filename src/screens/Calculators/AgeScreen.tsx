export const AgeScreen = () => null;
