export const shadows = {
  card: '0 1px 3px rgba(16, 21, 40, 0.05)',
  raised: '0 1px 3px rgba(16, 21, 40, 0.16)',
  floating: '0 6px 16px rgba(19, 31, 102, 0.3)',
};
