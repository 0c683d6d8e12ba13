export const health = `

`;
