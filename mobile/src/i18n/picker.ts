export const picker = {
  picker: {
    title: ['Availability', 'Disponibilidade'],
    legend: [
      'Lowest total of each day, in R$, fee included',
      'Menor total de cada dia, em R$, com a taxa',
    ],
    full: ['Full', 'Lotado'],
    from: ['from {{price}}', 'a partir de {{price}}'],
    noneThisMonth: [
      'Nothing is free this month. Try another month or duration.',
      'Nada livre neste mês. Tente outro mês ou outra duração.',
    ],
    noneThisDay: ['The space is closed on this day.', 'O espaço está fechado neste dia.'],
    chooseTime: ['Choose a time', 'Escolha um horário'],
    wholeDay: ['Whole day', 'Dia inteiro'],
    startTimes: ['Start times', 'Horários de início'],
    reason: {
      taken: ['Taken', 'Ocupado'],
      cleaning: ['Cleaning', 'Limpeza'],
      closed: ['Closed', 'Fechado'],
      too_soon: ['Too soon', 'Muito cedo'],
      too_far: ['Too far', 'Muito longe'],
      holiday: ['Holiday', 'Feriado'],
    },
    cheaper: [
      '{{name}} ({{times}}) covers this for {{saving}} less',
      '{{name}} ({{times}}) cobre esse horário por {{saving}} a menos',
    ],
    switch: ['Switch', 'Trocar'],
    repeat: ['Repeat', 'Repetir'],

    every1: ['Weekly', 'Semanal'],
    every2: ['Every 2 weeks', 'Quinzenal'],
    dates: ['Dates', 'Datas'],
    until: [
      'Until {{date}}. You can leave dates out on the next screen.',
      'Até {{date}}. Você pode tirar datas na próxima tela.',
    ],
  },
  review: {
    title: ['Review', 'Revisão'],
    price: ['Price', 'Valor'],
    discount: ['Long-booking discount', 'Desconto por duração'],
    fee: ['Service fee ({{percent}}%)', 'Taxa de serviço ({{percent}}%)'],
    total: ['Total', 'Total'],
    freeUntil: [
      'Free cancellation until {{when}}. No refund after that.',
      'Cancelamento grátis até {{when}}. Depois, sem reembolso.',
    ],
    noFreeCancellation: [
      'This starts in under 24 hours, so cancelling gives no refund.',
      'Começa em menos de 24 horas, então cancelar não dá reembolso.',
    ],
    seriesCancellation: [
      'Each date can be cancelled for free until 24 hours before it.',
      'Cada data pode ser cancelada de graça até 24 horas antes.',
    ],
    pay: ['Pay {{amount}}', 'Pagar {{amount}}'],
    request: ['Request booking', 'Solicitar reserva'],
    signInFirst: [
      "You'll sign in first, and come back here.",
      'Você entra na sua conta e volta para cá.',
    ],
    acceptFirst: [
      'Accept both texts above to continue.',
      'Aceite os dois textos acima para continuar.',
    ],
    requestNote: [
      "You pay nothing now. If the host accepts, you'll have 15 minutes to pay.",
      'Você não paga nada agora. Se o anfitrião aceitar, terá 15 minutos para pagar.',
    ],
    nearest: ['These are the nearest free times:', 'Estes são os horários livres mais próximos:'],
    anotherTime: ['Choose another time', 'Escolher outro horário'],
    seriesClash: [
      'The dates above are updated. Check them and try again.',
      'As datas acima foram atualizadas. Confira e tente de novo.',
    ],
    accept: {
      terms: ['I accept the Terms of Use', 'Aceito os Termos de Uso'],
      rental_contract: ['I accept the Rental Contract', 'Aceito o Contrato de Locação'],
    },
  },
  legal: {
    terms: ['Terms of Use', 'Termos de Uso'],
    rental_contract: ['Rental Contract', 'Contrato de Locação'],
    version: ['Version {{version}}', 'Versão {{version}}'],
    read: ['Read: {{title}}', 'Ler: {{title}}'],
  },
  payment: {
    title: ['Payment', 'Pagamento'],
    succeeded: ['Payment approved', 'Pagamento aprovado'],
    declined: ['Your card was declined. Try another one.', 'Seu cartão foi recusado. Tente outro.'],
    failed: [
      "The payment didn't go through, and nothing was charged. Try again.",
      'O pagamento não foi concluído e nada foi cobrado. Tente de novo.',
    ],
  },
} as const;
