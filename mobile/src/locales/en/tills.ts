export const tills = {};
