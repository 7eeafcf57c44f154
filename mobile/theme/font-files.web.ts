/** The build declares the fonts in the page, cut into parts that the browser fetches as it needs them. */
export const fontFiles = {};
