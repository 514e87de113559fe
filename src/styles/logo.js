// The Yarrow mark: the plant's flower head, five florets on one stem.
// The app, the report and the icon files are all drawn from this geometry.
export const LOGO_VIEW_BOX = '0 0 100 100';
export const LOGO_STROKE_WIDTH = 5;

export const LOGO_STROKE_PATH = [
  'M50 92V20',
  'M50 76C50 56 36 46 29 24',
  'M50 76C50 56 64 46 71 24',
  'M50 82C48 64 26 60 13 41',
  'M50 82C52 64 74 60 87 41',
].join('');

export const LOGO_CIRCLES = [
  { cx: 12, cy: 39, r: 9.5 },
  { cx: 28, cy: 22.5, r: 10 },
  { cx: 50, cy: 16.5, r: 10.5 },
  { cx: 72, cy: 22.5, r: 10 },
  { cx: 88, cy: 39, r: 9.5 },
];

/** Returns the mark as SVG markup, for HTML and image files. */
export function renderLogoSvg(color) {
  const circles = LOGO_CIRCLES.map(({ cx, cy, r }) => `<circle cx="${cx}" cy="${cy}" r="${r}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${LOGO_VIEW_BOX}" fill="${color}">
    <path d="${LOGO_STROKE_PATH}" fill="none" stroke="${color}"
      stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round"/>
    ${circles.join('')}
  </svg>`;
}
