import { hash } from 'node:crypto';

export const sha256 = (data) => hash('sha256', data);
