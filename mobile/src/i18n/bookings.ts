export const bookings = {
  bookings: {
    title: ['My bookings', 'Minhas reservas'],
    none: ['No bookings yet', 'Nenhuma reserva ainda'],
    tab: {
      upcoming: ['Upcoming', 'Próximas'],
      pending: ['Pending', 'Pendentes'],
      past: ['Past', 'Passadas'],
      cancelled: ['Cancelled', 'Canceladas'],
    },
    noneBody: {
      upcoming: ['Confirmed bookings appear here.', 'As reservas confirmadas aparecem aqui.'],
      pending: [
        'Bookings that wait for an answer or a payment appear here.',
        'As reservas que aguardam resposta ou pagamento aparecem aqui.',
      ],
      past: ['Completed bookings appear here.', 'As reservas concluídas aparecem aqui.'],
      cancelled: [
        'Cancelled, declined and expired bookings appear here.',
        'As reservas canceladas, recusadas e expiradas aparecem aqui.',
      ],
    },
  },
  status: {
    pending: ['Pending', 'Pendente'],
    awaiting_payment: ['Awaiting payment', 'Aguardando pagamento'],
    confirmed: ['Confirmed', 'Confirmada'],
    declined: ['Declined', 'Recusada'],
    cancelled: ['Cancelled', 'Cancelada'],
    expired: ['Expired', 'Expirada'],
    completed: ['Completed', 'Concluída'],
  },
  booking: {
    title: ['Booking', 'Reserva'],
    guest: ['Guest', 'Cliente'],
    chat: ['Chat', 'Conversar'],
    directions: ['Directions', 'Como chegar'],
    addToCalendar: ['Add to calendar', 'Adicionar à agenda'],
    timeline: ['Timeline', 'Histórico'],
    left: ['{{time}} left', 'Restam {{time}}'],
    position: ['Date {{position}} of {{count}}', 'Data {{position}} de {{count}}'],
    waiting: {
      guest: {
        pending: [
          "We'll tell you as soon as the host answers. You pay only if it is accepted.",
          'Avisaremos assim que o anfitrião responder. Você só paga se ele aceitar.',
        ],
        awaiting_payment: [
          'This time is held for you. Pay to confirm it.',
          'O horário está separado para você. Pague para confirmar.',
        ],
      },
      host: {
        pending: ['Answer before the request expires.', 'Responda antes que a solicitação expire.'],
        awaiting_payment: [
          'The time is held while the guest pays.',
          'O horário fica separado enquanto o cliente paga.',
        ],
      },
    },
    expiredNote: [
      "It wasn't answered or paid in time, so the time was released.",
      'Não foi respondida ou paga a tempo, e o horário foi liberado.',
    ],
    reason: ['Reason', 'Motivo'],
    optionalReason: ['Reason (optional)', 'Motivo (opcional)'],
    reasonHint: ['The guest will see this.', 'O cliente verá este texto.'],
    refund: ['Refund', 'Reembolso'],
    youEarn: ['You earn', 'Você recebe'],
    seriesTotal: ['Total for all dates', 'Total de todas as datas'],
    seriesEarnings: ['You earn from these dates', 'Você recebe por estas datas'],
    bookAgain: ['Book again', 'Reservar de novo'],
    accepted: ['Accepted for this booking', 'Aceitos nesta reserva'],
    accept: ['Accept', 'Aceitar'],
    decline: ['Decline', 'Recusar'],
    answered: ['The guest has been told', 'O cliente foi avisado'],
    declineTitle: ['Decline request', 'Recusar solicitação'],
    answerAll: [
      'Your answer covers all {{count}} dates.',
      'Sua resposta vale para as {{count}} datas.',
    ],
    cancel: ['Cancel booking', 'Cancelar reserva'],
    cancelTitle: ['Cancel this booking?', 'Cancelar esta reserva?'],
    keep: ['Keep booking', 'Manter reserva'],
    cancelledToast: ['Booking cancelled', 'Reserva cancelada'],
    cancelDates: ['Cancel {{count}} dates', 'Cancelar {{count}} datas'],
    scope: {
      one: ['This date', 'Esta data'],
      following: ['This and later dates', 'Esta e as seguintes'],
    },
    unpaidNote: [
      'Nothing has been paid, so there is nothing to refund.',
      'Nada foi pago, então não há reembolso.',
    ],
    unpaidSeriesNote: [
      'A series that is not yet paid is cancelled whole.',
      'Uma série ainda não paga é cancelada por inteiro.',
    ],
    fullRefund: ['Full refund: {{amount}}', 'Reembolso integral: {{amount}}'],
    partRefund: ['Refund: {{amount}} of {{paid}}', 'Reembolso: {{amount}} de {{paid}}'],
    noRefund: ['No refund', 'Sem reembolso'],
    refundNote: [
      'It goes back to the means of payment used.',
      'O valor volta ao meio de pagamento usado.',
    ],
    lateNote: [
      'A date that starts in under 24 hours is not refunded.',
      'Uma data que começa em menos de 24 horas não é reembolsada.',
    ],
    extend: ['Extend', 'Estender'],
    extendFrom: [
      'Bookings open 180 days ahead, so you can extend from {{date}}.',
      'As reservas abrem com 180 dias de antecedência. Você poderá estender a partir de {{date}}.',
    ],
    history: ['Earlier bookings with you', 'Reservas anteriores com você'],
    noHistory: [
      'This guest has no earlier bookings with you.',
      'Este cliente não tem reservas anteriores com você.',
    ],
  },
} as const;
