export const TemplateEditorScreen = () => null;
