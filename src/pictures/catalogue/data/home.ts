export const home = `

`;
