// A page has no say in how a browser previews it.
export const coverPreview = async () => {};
