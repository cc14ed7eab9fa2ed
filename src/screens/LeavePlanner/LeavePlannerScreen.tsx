export const LeavePlannerScreen = () => null;
