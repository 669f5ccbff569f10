export function seedPairings() {}
