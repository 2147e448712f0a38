export const dressWindow = ({ theme, language }) => {
  const root = document.documentElement;
  root.lang = language;
  root.style.colorScheme = theme.isDark ? 'dark' : 'light';
  root.style.backgroundColor = theme.colors.page;
};
