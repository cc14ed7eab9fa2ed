export const ReviewSessionScreen = () => null;
