export const animals = `

`;
