export const sport = `
swim | Swimming | scene |
`;
