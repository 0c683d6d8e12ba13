export type Drawings = Record<string, () => string>;
