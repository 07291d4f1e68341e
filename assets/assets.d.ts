/** What importing a bundled file gives: Metro's asset handle, or on the web a font's address. */

declare module '*.webp' {
  const asset: number;
  export default asset;
}

declare module '*.otf' {
  const asset: number;
  export default asset;
}

declare module '*.woff2' {
  const address: string;
  export default address;
}

declare module '*.css';
