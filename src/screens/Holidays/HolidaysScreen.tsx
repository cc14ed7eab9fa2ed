export const HolidaysScreen = () => null;
