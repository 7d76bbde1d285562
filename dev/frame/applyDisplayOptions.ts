const CSS_VARIABLES_BY_PARAMETER = {
  width: '--phone-width',
  height: '--phone-height',
  fontScale: '--font-scale',
};

/**
 * Copies the `width`, `height` and `fontScale` query parameters to CSS variables. The router drops
 * them from the address, so sessionStorage keeps them for the next reload.
 */
export function applyDisplayOptions(): void {
  const url = new URL(location.href);
  for (const [parameter, cssVariable] of Object.entries(CSS_VARIABLES_BY_PARAMETER)) {
    const storageKey = `senda-preview/${parameter}`;
    const value = Number(url.searchParams.get(parameter) ?? sessionStorage.getItem(storageKey));
    url.searchParams.delete(parameter);
    if (!(value > 0)) continue;
    sessionStorage.setItem(storageKey, String(value));
    document.documentElement.style.setProperty(cssVariable, String(value));
  }
  history.replaceState(history.state, '', url);
}
