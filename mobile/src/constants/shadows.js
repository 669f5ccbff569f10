/** Values for the `boxShadow` style. */
export const elevations = {
  card: "0 3px 10px rgba(15, 23, 42, 0.045)",
  navy: "0 6px 16px rgba(23, 59, 140, 0.3)",
  tabBar: "0 -4px 16px rgba(11, 34, 83, 0.2)",
};
