declare module '@sqlite.org/sqlite-wasm/sqlite3.wasm' {
  /** Metro gives an asset's address on the web. */
  const url: string;
  export default url;
}
