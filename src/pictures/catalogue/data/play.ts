export const play = `
watch-tv | Watch TV | scene |
`;
