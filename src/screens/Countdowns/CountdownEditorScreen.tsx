export const CountdownEditorScreen = () => null;
