import type { Page } from '@playwright/test';

import { typography } from '../../src/theme/typography';

/** Tab and axis labels set `allowFontScaling={false}`. */
const FIXED_VARIANTS = ['tab', 'axis'];

/** Icons are glyphs that also have an inline font size, and they do not scale. */
function createRule(property: string, size: number, fontScale: number): string {
  const selector = `[style*="${property}: ${size}px"]:not([style*="Ionicons"])`;
  return `${selector} { ${property}: ${size * fontScale}px !important; }`;
}

/** Emulates the system text size, which react-native-web lacks, by overriding inline styles. */
export async function emulateFontScale(
  page: Page,
  fontScale: number,
): Promise<void> {
  const rules = Object.entries(typography)
    .filter(([variant]) => !FIXED_VARIANTS.includes(variant))
    .flatMap(([, style]) => [
      createRule('font-size', style.fontSize, fontScale),
      ...('lineHeight' in style
        ? [createRule('line-height', style.lineHeight, fontScale)]
        : []),
    ]);
  // An input gets its font size from a generated class.
  const inputSize = typography.input.fontSize * fontScale;
  rules.push(`input, textarea { font-size: ${inputSize}px !important; }`);
  await page.addInitScript(css => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, rules.join('\n'));
}
