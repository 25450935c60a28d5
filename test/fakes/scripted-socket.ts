/**
 * A socket that replays a script. Each script is one connection: a list of `'open'`, `'close'` and
 * frames. A connection with no script left just opens.
 */
export function scriptedSocket(...scripts) {
  const connections = [];
  function open(token, events) {
    const connection = {
      token,
      at: Date.now(),
      sent: [],
      play(...steps) {
        for (const step of steps) {
          if (step === 'open') events.onOpen();
          else if (step === 'close') events.onClose();
          else events.onFrame(step);
        }
      },
    };
    connections.push(connection);
    Promise.resolve(scripts.shift() ?? ['open']).then((script) => connection.play(...script));
    return {
      send: (frame) => connection.sent.push(frame),
      close: () => (connection.closed = true),
    };
  }
  return { open, connections };
}
