export const hosting = {
  dashboard: {
    hello: ['Hi, {{name}}', 'Olá, {{name}}'],
    earnedIn: ['Earned in {{month}}', 'Ganhos em {{month}}'],
    requests: ['Requests', 'Solicitações'],
    pending: ['{{count}} Pending', 'Pendentes: {{count}}'],
    nothingToday: ['No more bookings today.', 'Sem mais reservas hoje.'],
    nothingNext: [
      'Confirmed bookings will appear here.',
      'As reservas confirmadas aparecerão aqui.',
    ],
    spaces: ['My spaces', 'Meus espaços'],
    firstSpace: ['Add your first space', 'Cadastre seu primeiro espaço'],
    welcome: ['Put your room to work', 'Faça sua sala render'],
    welcomeBody: [
      'Add photos, hours and prices. It takes a few minutes.',
      'Coloque fotos, horários e preços. Leva poucos minutos.',
    ],
    checklist: ['Get set up', 'Primeiros passos'],
    checklistHint: [
      'You can publish before finishing these.',
      'Você pode publicar antes de concluir estes passos.',
    ],
    step: {
      profile: ['Add your name and phone', 'Informe nome e telefone'],
      space: ['Publish a space', 'Publique um espaço'],
      business: ['Add business details', 'Informe os dados fiscais'],
      payoutKey: ['Add a Pix key', 'Cadastre uma chave Pix'],
    },
    newSpace: ['New space', 'Novo espaço'],
  },
  hostCalendar: {
    legend: [
      'Hours booked each day, across your spaces',
      'Horas reservadas por dia, em todos os seus espaços',
    ],
    away: ['Away', 'Fora'],
    booked: ['{{duration}} booked', '{{duration}} reservadas'],
    ownZones: [
      "Each lane is in its own space's time zone.",
      'Cada coluna está no fuso do próprio espaço.',
    ],
    hint: ['Tap free time to block it.', 'Toque em um horário livre para bloqueá-lo.'],
    kind: {
      booking: ['Booking', 'Reserva'],
      hold: ['Hold', 'Pendente'],
      cleaning: ['Cleaning', 'Limpeza'],
      block: ['Blocked', 'Bloqueado'],
      closed: ['Closed', 'Fechado'],
      free: ['Free', 'Livre'],
    },
  },
  hostBookings: {
    allSpaces: ['All spaces', 'Todos os espaços'],
    anyStatus: ['Any status', 'Qualquer situação'],
    status: ['Status', 'Situação'],
    month: ['Month', 'Mês'],
    noneMatch: ['No bookings match', 'Nenhuma reserva encontrada'],
    noneMatchBody: ['Try another space, status or month.', 'Tente outro espaço, situação ou mês.'],
  },
  away: {
    title: ['Time away', 'Ausências'],
    body: [
      'Close all your spaces for some dates. Bookings already made stand.',
      'Feche todos os seus espaços por um período. As reservas já feitas continuam valendo.',
    ],
    close: ['Close my spaces', 'Fechar meus espaços'],
    closed: ['Your spaces are closed for those dates', 'Seus espaços estão fechados nessas datas'],
    undo: ['Undo', 'Desfazer'],
    undone: ['Your spaces are open again', 'Seus espaços estão abertos de novo'],
    standing: [
      'These bookings stand. Open one to cancel it.',
      'Estas reservas continuam valendo. Abra uma para cancelar.',
    ],
    noneStanding: ['No bookings fall on these dates.', 'Não há reservas nessas datas.'],
  },
} as const;
