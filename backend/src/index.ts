export type { Parts } from './context';
export type { ChargeState, PaymentGateway } from './lib/gateway';
export type { MediaStore } from './lib/media';
export { start } from './start';
