/** How a long task says how far it has come. */
export type Progress = (step: string, done: number, total: number) => void;
