export const sizeOf = (files: readonly File[]): number =>
  files.reduce((total, { size }) => total + size, 0);
