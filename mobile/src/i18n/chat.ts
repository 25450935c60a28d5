export const chat = {
  chat: {
    title: ['Chat', 'Conversa'],
    none: ['No conversations yet', 'Nenhuma conversa ainda'],
    noneBody: [
      'Messages and booking updates appear here.',
      'Mensagens e novidades das reservas aparecem aqui.',
    ],
    start: ['Ask about the space', 'Pergunte sobre o espaço'],
    startBody: [
      'Your messages go straight to the host.',
      'Suas mensagens vão direto para o anfitrião.',
    ],
    message: ['Message', 'Mensagem'],
    send: ['Send', 'Enviar'],
    sending: ['Sending…', 'Enviando…'],
    notSent: ['Not sent. Tap to retry', 'Não enviada. Toque para reenviar'],
    earlier: ['Earlier messages', 'Mensagens anteriores'],
    viewSpace: ['View space', 'Ver espaço'],
  },
} as const;
