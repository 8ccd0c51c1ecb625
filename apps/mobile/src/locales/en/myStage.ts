export const myStage = {};
