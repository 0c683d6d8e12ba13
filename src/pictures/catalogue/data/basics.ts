export const basics = `

`;
