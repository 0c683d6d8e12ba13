export const work = `

`;
