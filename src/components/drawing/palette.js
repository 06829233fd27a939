/** A drawing keeps its colors in both themes. */
export const CANVAS_COLOR = '#FFFFFF';

export const PEN_COLORS = [
  {name: 'black', value: '#1D2530'},
  {name: 'orange', value: '#B8470A'},
  {name: 'blue', value: '#1A63C4'},
  {name: 'green', value: '#27753A'},
];

/** SVG attributes that every stroke shares. */
export const STROKE_PROPS = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};
