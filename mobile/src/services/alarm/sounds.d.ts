declare module '*.wav' {
  /** What Metro gives for an asset: an id on a device, an address on the web. */
  const asset: number | string;
  export default asset;
}
