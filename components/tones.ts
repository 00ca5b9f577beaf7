/** A muted background class with the text colour that is legible on it. */
export const TONES = {
  neutral: { background: 'bg-surfaceMuted', color: 'textSecondary' },
  primary: { background: 'bg-primaryMuted', color: 'primary' },
  success: { background: 'bg-successMuted', color: 'success' },
  warning: { background: 'bg-warningMuted', color: 'warning' },
  danger: { background: 'bg-dangerMuted', color: 'danger' },
  info: { background: 'bg-infoMuted', color: 'info' },
} as const;

export type Tone = keyof typeof TONES;
