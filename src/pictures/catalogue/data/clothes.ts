export const clothes = `
shoes | Shoes | running-shoe |
`;
