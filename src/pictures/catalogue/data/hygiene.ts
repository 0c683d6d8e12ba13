export const hygiene = `
brush-teeth | Brush teeth | scene |
toilet | Toilet | |
bath | Bath | bathtub |
`;
