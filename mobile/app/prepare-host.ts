/** A phone needs no preparation; see the browser's twin. */
export function prepareHost() {}
