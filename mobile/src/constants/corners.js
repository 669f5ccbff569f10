export const corners = {
  tag: 8,
  small: 12,
  control: 14,
  card: 18,
  panel: 24,
  sheet: 28,
  round: 999,
};
