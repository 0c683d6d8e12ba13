export const talk = `

`;
