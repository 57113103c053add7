declare module '*.db' {
  /** What Metro makes of an asset: its address in a browser, and its number on a phone. */
  const asset: string | number;
  export default asset;
}
