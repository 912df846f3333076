/** The query of the page load. It is removed from the URL, so a reload keeps the data. */
export const parameters = new URLSearchParams(window.location.search);

window.history.replaceState(null, '', window.location.pathname);
