export const CategoriesScreen = () => null;
