declare module 'zxing-wasm/reader/zxing_reader.wasm' {
  /** Metro gives an asset's address on the web. */
  const url: string;
  export default url;
}
