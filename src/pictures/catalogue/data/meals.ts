export const meals = `
eat-breakfast | Eat breakfast | scene |
`;
