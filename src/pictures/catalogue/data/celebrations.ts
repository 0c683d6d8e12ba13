export const celebrations = `

`;
