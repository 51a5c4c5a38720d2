export { getRandomValues } from 'node:crypto';
