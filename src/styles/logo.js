// The Yarrow mark: the flat flower head of the plant, with florets drawn as tablets.
// The app, the report and the icon files are all drawn from this geometry.
export const LOGO_VIEW_BOX = '0 0 100 100';
export const LOGO_STROKE_WIDTH = 5.5;

export const LOGO_STROKE_PATH = 'M50 90V47M50 73C50 61 22 66 20 53M50 73C50 61 78 66 80 53';

export const LOGO_CIRCLES = [
  { cx: 17, cy: 38, r: 9.5 },
  { cx: 32, cy: 20, r: 9.5 },
  { cx: 50, cy: 33, r: 9.5 },
  { cx: 68, cy: 20, r: 9.5 },
  { cx: 83, cy: 38, r: 9.5 },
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
