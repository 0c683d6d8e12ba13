export const places = `

`;
