export const medianOf = (numbers) => numbers.toSorted((a, b) => a - b)[(numbers.length - 1) >> 1];
