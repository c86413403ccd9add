const { EventEmitter } = require('node:events');

/** Takes the place of `socket.io-client`: the same events, with the server's side in this process. */
const chatServer = {
  socket: null,
  messages: [],
  offeredTokens: [],
  /** Returns the reason to refuse a handshake, if any. */
  refuse: (_token) => undefined,
  losesAcks: false,
  push: (event, payload) => chatServer.socket.events.emit(event, payload),
  reset() {
    Object.assign(chatServer, { messages: [], offeredTokens: [], refuse: () => undefined, losesAcks: false });
  },
};

function store(senderId, { threadId, text, clientId }) {
  const { messages } = chatServer;
  const known = messages.find((message) => message.clientId === clientId);
  if (known) return known;
  const seq = messages.length + 1;
  messages.push({ id: `m${seq}`, threadId, seq, senderId, text, clientId, sentAt: new Date().toISOString() });
  return messages.at(-1);
}

function io(_url, { auth }) {
  const events = new EventEmitter();
  const socket = {
    events,
    connected: false,
    io: { engine: { close: () => socket.disconnect() } },
    on: (event, listener) => (events.on(event, listener), socket),
    off: (event, listener) => (events.off(event, listener), socket),
    timeout: () => socket,
    connect() {
      auth(async ({ token }) => {
        chatServer.offeredTokens.push(token);
        const refusal = await chatServer.refuse(token);
        socket.connected = !refusal;
        events.emit(refusal ? 'connect_error' : 'connect', refusal && new Error(refusal));
      });
    },
    disconnect() {
      if (!socket.connected) return;
      socket.connected = false;
      events.emit('disconnect');
    },
    async emitWithAck(event, payload) {
      if (event !== 'message:send') return { ok: true };
      const message = store('me', payload);
      if (chatServer.losesAcks) throw new Error('operation has timed out');
      events.emit('message:new', { message });
      return { ok: true, message };
    },
  };
  chatServer.socket = socket;
  socket.connect();
  return socket;
}

module.exports = { io, chatServer };
