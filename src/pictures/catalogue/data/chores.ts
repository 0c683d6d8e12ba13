export const chores = `

`;
