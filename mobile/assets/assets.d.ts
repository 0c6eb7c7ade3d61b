// Metro resolves an imported asset file to its number in the asset registry.
declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}

declare module '*.m4a' {
  const assetId: number;
  export default assetId;
}
