/** Every colour, size and duration of the app. LOOK.md says what each is for. */

export const colors = {
  navy: '#17335C',
  navySoft: '#E6EDF8',
  onNavy: '#FFFFFF',
  onNavyMuted: '#C9D6EA',
  onNavyAccent: '#FFBD85',

  background: '#F4F6FA',
  surface: '#FFFFFF',
  border: '#DCE2EC',
  /** For the edge of a field or a line that carries meaning: 3:1 on white. */
  borderStrong: '#7F8CA1',
  track: '#E4E9F1',
  scrim: 'rgba(12, 22, 40, 0.6)',

  text: '#1B2433',
  textMuted: '#4C596E',

  turn: '#B4480F',
  turnSoft: '#FDEFE5',
  turnBorder: '#F0BE9C',
  ai: '#6541B8',
  aiSoft: '#F3EFFC',
  danger: '#B42318',
  dangerSoft: '#FDECEA',
  confirmed: '#17663C',
  confirmedSoft: '#E0F3E7',
  ending: '#6B4700',
  endingSoft: '#FFF3D6',

  paper: '#FFFDF4',
  paperRule: '#DDD2AE',
  seal: '#C0392B',
  chat: '#DCE7F3',
  chatMine: '#FFE9A3',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

export const motion = { slow: 400 } as const;

export const layout = { touchTarget: 44, header: 60, column: 600 } as const;

export const textSizes = {
  display: { fontSize: 26, lineHeight: 34 },
  title: { fontSize: 20, lineHeight: 28 },
  heading: { fontSize: 17, lineHeight: 24 },
  story: { fontSize: 17, lineHeight: 27 },
  body: { fontSize: 16, lineHeight: 25 },
  small: { fontSize: 14, lineHeight: 21 },
  caption: { fontSize: 12, lineHeight: 17 },
} as const;

/** A meaning's ink, and the ground that it sits on in a badge or a banner. */
export const tones = {
  neutral: { ink: colors.textMuted, ground: colors.track },
  navy: { ink: colors.navy, ground: colors.navySoft },
  turn: { ink: colors.turn, ground: colors.turnSoft },
  ai: { ink: colors.ai, ground: colors.aiSoft },
  danger: { ink: colors.danger, ground: colors.dangerSoft },
  confirmed: { ink: colors.confirmed, ground: colors.confirmedSoft },
  ending: { ink: colors.ending, ground: colors.endingSoft },
} as const;

export type Color = (typeof colors)[keyof typeof colors];
export type Space = keyof typeof spacing;
export type TextSize = keyof typeof textSizes;
export type Tone = keyof typeof tones;
