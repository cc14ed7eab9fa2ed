export const LegalScreen = () => null;
