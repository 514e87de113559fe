import { markAsTrusted } from '../../../domain/htmlTemplate';
import { lightTheme } from '../../../styles/theme';

const { colors } = lightTheme;

// Nothing depends on a hue or on a background colour, which a printer may drop.
const CONTENT_RULES = `
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
  body {
    font: 12px/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    color: ${colors.text};
    overflow-wrap: anywhere;
  }
  h1 { font-size: 26px; line-height: 1.15; letter-spacing: -0.4px; }
  h2 { padding-bottom: 3px; border-bottom: 2px solid; font-size: 15px; color: ${colors.onSummary}; }
  h3 { margin-bottom: 4px; font-size: 13px; }
  p { margin-top: 6px; }
  section { margin-top: 18px; }
  .block, tr { break-inside: avoid; }
  .muted, .note { font-size: 11px; font-weight: normal; color: ${colors.textMuted}; }
  .subheading { margin-top: 12px; }
  .medicine-name { margin-right: 2px; }
  .user-text { white-space: pre-line; }
  .regimen { padding-left: 10px; text-indent: -10px; }

  header { display: flex; justify-content: space-between; gap: 24px; }
  header p { margin-top: 3px; font-size: 13px; }
  .origin { flex: none; text-align: right; }
  .brand { font-size: 18px; font-weight: bold; color: ${colors.onSummary}; }
  .brand svg { width: 26px; height: 26px; vertical-align: -6px; }
  .allergies { margin-top: 12px; padding: 7px 10px; border: 2px solid; border-radius: 8px; font-size: 14px; }

  .summary { display: grid; grid-template-columns: repeat(4, 1fr); gap: 6px; margin-top: 10px; }
  .summary:has(> :nth-child(4n + 5):last-child) { grid-template-columns: repeat(5, auto); }
  .tile { padding: 6px 10px; border: 1px solid ${colors.progressTrack}; border-radius: 8px; font-size: 11px; background: ${colors.brandTint}; }
  .tile b { display: block; font-size: 16px; }

  table { width: 100%; margin-top: 4px; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 4px 0; vertical-align: top; }
  th { border-bottom: 1px solid ${colors.outline}; font-size: 11px; color: ${colors.textMuted}; }
  td { border-bottom: 1px solid ${colors.separator}; }
  .text { padding-right: 10px; text-align: left; }
  .numeric { padding-left: 6px; text-align: right; font-variant-numeric: tabular-nums; }

  .panel { display: flex; gap: 24px; padding-top: 12px; }
  .figures { flex: 0 0 34%; }
  dl { display: grid; grid-template-columns: 1fr auto; gap: 2px 8px; }
  dd { font-weight: bold; text-align: right; }
  figure { flex: 1; }
  .chart { display: block; width: 100%; overflow: visible; font-size: 10px; fill: ${colors.textMuted}; }
  .legend { font-size: 10px; text-align: right; color: ${colors.textMuted}; }
  .legend svg { width: 16px; height: 8px; margin: 0 4px 0 10px; }
  .grid { stroke: ${colors.outline}; stroke-width: 0.5; stroke-dasharray: 2 3; }
  .scheduled { fill: ${colors.progressTrack}; }
  .taken { fill: ${colors.brand}; }
  .line { fill: none; stroke: ${colors.onSummary}; stroke-width: 1.4; stroke-linejoin: round; }
  .secondary { stroke: ${lightTheme.tones.blue.color}; }
  path.secondary { stroke-dasharray: 4 2; }
  circle.line { fill: ${colors.onSummary}; }
  circle.secondary { fill: ${colors.surface}; }
`;

/** Escapes every code point, so that `text` can end neither the string nor the style element. */
function toCssString(text) {
  const escapes = Array.from(text, (character) => `\\${character.codePointAt(0).toString(16)}`);
  return `"${escapes.join('')}"`;
}

export function renderStyleSheet({ margin }, footerText) {
  const footerStyle = `font: 10px sans-serif; color: ${colors.textMuted};`;
  // Only iOS supports -webkit-touch-callout. Its margins are a print option, and must not be set twice.
  return markAsTrusted(`<style>
    @supports not (-webkit-touch-callout: none) {
      @page {
        margin: ${margin}pt;
        @bottom-left { content: ${toCssString(footerText)}; ${footerStyle} }
        @bottom-right { content: "Page " counter(page) " of " counter(pages); ${footerStyle} }
      }
    }
    ${CONTENT_RULES}
  </style>`);
}
