/** The browser gets no pushes. Its open screens follow the socket. */
export const pushToken = (): Promise<string | null> => Promise.resolve(null);

export const watchPushTaps = (): Promise<() => void> => Promise.resolve(() => undefined);
