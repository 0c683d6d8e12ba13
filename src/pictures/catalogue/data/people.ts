export const people = `

`;
