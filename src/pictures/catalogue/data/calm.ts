export const calm = `

`;
