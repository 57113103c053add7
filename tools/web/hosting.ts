/** Metro puts a hash of the content into the name of each script and asset. */
export const NAMED_BY_CONTENT: RegExp = /^\/(_expo|assets)\//;

/** The app's own origin and nothing else. */
export const SECURITY_POLICY: string = [
  "default-src 'self'",
  // SQLite and the barcode decoder are WebAssembly.
  "script-src 'self' 'wasm-unsafe-eval'",
  // React Native for Web writes its styles at run time.
  "style-src 'self' 'unsafe-inline'",
  // Photos and picked files are read through addresses that the page makes itself.
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');
