import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import semibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-700-normal.woff2';

// These hold the letters of Portuguese and English. The system's font draws any other, and all text until they arrive.
const files = { 'Inter-Regular': regular, 'Inter-SemiBold': semibold, 'Inter-Bold': bold };

for (const [family, url] of Object.entries(files)) {
  const font = new FontFace(family, `url("${url}")`, { display: 'swap' });
  document.fonts.add(font);
  font.load().catch(() => undefined);
}
