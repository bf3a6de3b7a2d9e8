import { mostTextScale, typeScale } from '../../src/theme/tokens';

/** The tabs and the corner table's rows. */
const TIGHT_PARTS = '[role=tab], [aria-label^="Turn "]';

/**
 * Styles that enlarge text as a phone's setting does, and leave icons and drawings alone.
 * A browser knows no `maxFontSizeMultiplier`, so some text that a phone caps grows in full.
 */
export function largeTextCss(scale: number): string {
  const variants = Object.values(typeScale).map(
    ({ fontSize, lineHeight }) => `:not(svg *)[style*="font-size: ${fontSize}px"][style*=Inter] {
      font-size: calc(${fontSize}px * var(--scale)) !important;
      line-height: calc(${lineHeight}px * var(--scale)) !important;
    }`,
  );
  return `
    body { --scale: ${scale} }
    ${TIGHT_PARTS} { --scale: ${mostTextScale.tight} }
    input:not([readonly]), textarea { font-size: ${typeScale.body.fontSize * scale}px !important }
    ${variants.join('\n')}`;
}
