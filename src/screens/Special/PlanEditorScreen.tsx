export const PlanEditorScreen = () => null;
