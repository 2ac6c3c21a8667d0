export function paintSystem(page: string, dark: boolean): void {
  document.body.style.backgroundColor = page;
  // Scroll bars and the date picker follow this.
  document.documentElement.style.colorScheme = dark ? "dark" : "light";
}
