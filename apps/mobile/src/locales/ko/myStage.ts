import type { myStage as english } from '../en/myStage';

export const myStage: typeof english = {};
