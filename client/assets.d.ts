declare module '*.wav' {
  /** Metro's id of the bundled file. */
  const assetId: number;
  export default assetId;
}
