const FONT_URLS_BY_PATH = import.meta.glob<string>(
  '../../../packages/client/assets/fonts/*.ttf',
  { eager: true, import: 'default', query: '?url' }
);

/** Registers each bundled font under its file name, which is its PostScript name. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS_BY_PATH).map(async ([path, url]) => {
      const family = path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length);
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    })
  );
}

/** Must finish before any module imports Skia, which reads the global on import. */
export async function loadCanvasKit(): Promise<void> {
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
