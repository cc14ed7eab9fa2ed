export const SpecialScreen = () => null;
