export const SAMPLE_PASSWORD = "alder-falls-sample";

export const SAMPLE_LOGINS = {
  admin: { name: "Ruth Okafor", email: "ruth@alderfalls.example" },
  supervisor: { name: "Daniel Reyes", email: "daniel@alderfalls.example" },
  field: { name: "Ana Moreira", email: "ana@alderfalls.example" },
};
