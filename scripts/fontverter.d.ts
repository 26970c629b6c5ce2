// The package's own index.d.ts is not a module.
declare module 'fontverter' {
  export function convert(font: Buffer, targetFormat: 'woff2'): Promise<Buffer>;
}
