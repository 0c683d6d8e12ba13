export const food = `

`;
