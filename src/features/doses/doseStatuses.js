/** How each dose status is shown. `color` is a key of theme.colors and `tone` of theme.tones. */
export const DOSE_STATUS_DISPLAY = {
  pending: { label: 'Pending', color: 'textMuted', tone: 'neutral' },
  taken: { label: 'Taken', color: 'brand', tone: 'brand' },
  skipped: { label: 'Skipped', color: 'textMuted', tone: 'neutral' },
  missed: { label: 'Missed', color: 'danger', tone: 'danger' },
};
