export const DISPLAY_PILL_SHADOW = '0 3px 10px #00000059';

/** The sample lesson slide behind the preview of the display page. */
export const SAMPLE_SLIDE_COLORS = {
  title: '#FFE94A',
  titleBar: '#4C2A9C',
  sky: '#8FD3FF',
  sun: '#FFDD00',
  sunRays: '#FFB400',
  paper: '#FFFFFF',
  rainCloud: '#5A6078',
  water: '#0C47B7',
  vapour: '#FF5A1F',
  mountain: '#6B5B52',
  grass: '#3FAE3A',
  heading: '#CC0079',
  ink: '#1B1B1B',
};
