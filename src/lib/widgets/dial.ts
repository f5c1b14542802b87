/** The one instrument. Lengths are shares of its diameter, and angles run clockwise from three o'clock. */
export const DIAL = {
  startDegrees: 135,
  sweepDegrees: 270,
  ticks: 40,
  roundTicks: 20,
  longTickEvery: 5,
  radius: 0.46,
  stroke: 0.034,
  roundStroke: 0.05,
  markerRadius: 0.03,
  markerRing: 0.018,
  tickOuter: 0.405,
  tickInner: 0.38,
  longTickInner: 0.355,
  tickWidth: 0.008,
  longTickWidth: 0.013,
  /** In the one-colour size, what is still to come differs by opacity alone. */
  faintOpacity: 0.35,
  valueSize: 0.3,
  valueWidth: 0.58,
  unitSize: 0.095,
  unitWidth: 0.54,
  roundUnitSize: 0.15,
  dateSize: 0.082,
  dateWidth: 0.54,
  /** The middle of each line of text, below the dial's centre. */
  valueY: -0.03,
  unitY: 0.175,
  roundUnitY: 0.34,
  dateY: 0.35,
  anchorSize: 0.3,
} as const;

/** The instrument's colours, by the name that they have in the app's palettes. */
export const inks = ['surface', 'border', 'text', 'muted', 'primary', 'now'] as const;
export type Ink = (typeof inks)[number];
