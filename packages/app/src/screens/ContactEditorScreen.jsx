export const ContactEditorScreen = () => null;
