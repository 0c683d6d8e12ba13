export const feelings = `

`;
