export const CALENDAR_COLORS = {
  red: '#C4503F',
  ochre: '#9A6A12',
  green: '#2F7D57',
  teal: '#1E7F88',
  blue: '#2F6FB3',
  violet: '#7654B5',
  rose: '#B24B86',
  grey: '#5C6869',
} as const;
