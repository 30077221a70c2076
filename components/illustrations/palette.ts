// Illustrations keep these colours in every theme. A higher key is a darker shade.

export const WHITE = '#ffffff';

export const EMERALD = {
  50: '#ecfdf5',
  100: '#d1fae5',
  200: '#a7f3d0',
  300: '#6ee7b7',
  400: '#34d399',
  500: '#10b981',
  600: '#059669',
  700: '#047857',
  800: '#065f46',
  900: '#064e3b',
  950: '#022c22',
} as const;

export const AMBER = {
  50: '#fffbeb',
  100: '#fef3c7',
  200: '#fde68a',
  300: '#fcd34d',
  400: '#fbbf24',
  500: '#f59e0b',
  600: '#d97706',
  700: '#b45309',
  800: '#92400e',
  950: '#451a03',
} as const;

export const ORANGE = {
  100: '#ffedd5',
  200: '#fed7aa',
  300: '#fdba74',
  400: '#fb923c',
  600: '#ea580c',
  700: '#c2410c',
  800: '#9a3412',
  900: '#7c2d12',
} as const;

export const SKY = {
  50: '#f0f9ff',
  100: '#e0f2fe',
  200: '#bae6fd',
  300: '#7dd3fc',
  400: '#38bdf8',
  500: '#0ea5e9',
  700: '#0369a1',
  800: '#075985',
  900: '#0c4a6e',
  950: '#082f49',
} as const;

export const SLATE = {
  50: '#f8fafc',
  200: '#e2e8f0',
  300: '#cbd5e1',
  400: '#94a3b8',
  500: '#64748b',
  600: '#475569',
  700: '#334155',
  800: '#1e293b',
  900: '#0f172a',
} as const;

export const CYAN = { 700: '#0e7490', 800: '#155e75' } as const;

export const BLUE = { 700: '#1d4ed8' } as const;

export const RED = { 600: '#dc2626' } as const;

export const SKIN = { 400: '#b97a4e', 500: '#a0643c', 700: '#7c4a2d' } as const;

export const NATIONAL_FLAG = { saffron: '#ff9933', green: '#138808', navy: '#000080' } as const;
