export const signImages = {};
