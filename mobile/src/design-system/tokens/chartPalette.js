export const lightChartPalette = {
  series: ['#2443C4', '#D97706', '#0E8BA8', '#BE185D', '#7C3AED', '#64748B'],
  positive: '#16A34A',
  negative: '#DC2626',
};

export const darkChartPalette = {
  series: ['#93A7FF', '#FBBF24', '#4CC9E6', '#F472B6', '#C4A5FD', '#94A3B8'],
  positive: '#4ADE80',
  negative: '#F87171',
};
