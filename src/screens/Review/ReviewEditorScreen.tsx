export const ReviewEditorScreen = () => null;
