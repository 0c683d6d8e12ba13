export const travel = `

`;
