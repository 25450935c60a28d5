export const earnings = {
  earnings: {
    title: ['Earnings', 'Ganhos'],
    figure: {
      earned: ['Earned', 'Ganho'],
      upcoming: ['Upcoming', 'Previsto'],
      paidOut: ['Paid out', 'Repassado'],
      owed: ['Still owed', 'A receber'],
    },
    occupancy: ['Occupancy', 'Ocupação'],
    occupancyHint: ['Paid hours over open hours', 'Horas pagas sobre horas abertas'],
    balance: ['Owed to you, all months', 'Total a receber, todos os meses'],
    chart: ['Twelve months', 'Doze meses'],
    bySpace: ['By space', 'Por espaço'],
    statement: ['Share statement (CSV)', 'Compartilhar extrato (CSV)'],
    rule: [
      'You earn the price, without the fee, of each completed booking and of each one cancelled with no refund. It counts in the month that it starts in.',
      'Você ganha o preço, sem a taxa, de cada reserva concluída ou cancelada sem reembolso. Ela conta no mês em que começa.',
    ],
  },
  payouts: {
    title: ['Payouts', 'Repasses'],
    key: ['Pix key', 'Chave Pix'],
    noKey: ['Add one so that we can pay you', 'Cadastre uma para receber'],
    history: ['Transfers received', 'Transferências recebidas'],
    none: ['No transfers yet', 'Nenhuma transferência ainda'],
    noneBody: ['Each Pix that we send you appears here.', 'Cada Pix que enviarmos aparece aqui.'],
    kind: {
      cpf: ['CPF', 'CPF'],
      cnpj: ['CNPJ', 'CNPJ'],
      email: ['E-mail', 'E-mail'],
      phone: ['Phone', 'Celular'],
      random: ['Random key', 'Chave aleatória'],
    },
    kindLabel: ['Kind of key', 'Tipo de chave'],
    current: ['Your key now is {{key}}.', 'Sua chave atual é {{key}}.'],
    notice: [
      "We'll e-mail you a notice of the change.",
      'Enviaremos um aviso da mudança por e-mail.',
    ],
  },
  business: {
    title: ['Business details', 'Dados fiscais'],
    individual: ['Individual', 'Pessoa física'],
    company: ['Company', 'Pessoa jurídica'],
    name: { individual: ['Full name', 'Nome completo'], company: ['Legal name', 'Razão social'] },
    private: ['Guests never see these details.', 'Os clientes nunca veem estes dados.'],
  },
} as const;
