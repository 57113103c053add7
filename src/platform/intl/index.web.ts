// Browsers have all of Intl, so they are spared the polyfill.
export {};
