export const school = `
homework | Homework | scene |
`;
