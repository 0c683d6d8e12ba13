export const nature = `

`;
