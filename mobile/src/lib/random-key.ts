import { getRandomValues } from 'expo-crypto';

/** Browsers offer `randomUUID` only over HTTPS, and a phone on the local network has plain HTTP. */
export const randomKey = (): string => getRandomValues(new Uint32Array(4)).join('-');
