export const radius = {sm: 6, tile: 10, control: 14, card: 16, hero: 20, sheet: 24, pill: 999};
