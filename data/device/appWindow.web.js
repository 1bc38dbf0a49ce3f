export function matchWindow({colors, dark}, locale) {
  const root = document.documentElement;
  root.lang = locale;
  root.style.colorScheme = dark ? 'dark' : 'light';
  root.style.backgroundColor = colors.page;
  document.querySelector('meta[name=theme-color]').content = colors.bar;
}
