export const PASSWORD = 'saleta-dev';
export const LOGINS = { guest: 'guest@saleta.test', host: 'host@saleta.test' };

export interface SamplePerson {
  email: string;
  name: string;
  city: string;
  bio?: string;
}

export const GUESTS: SamplePerson[] = [
  { email: LOGINS.guest, name: 'Camila Duarte', city: 'São Paulo, SP' },
  { email: 'rafael@saleta.test', name: 'Rafael Nogueira', city: 'São Paulo, SP' },
  { email: 'iara@saleta.test', name: 'Iara Figueiredo', city: 'Rio de Janeiro, RJ' },
  { email: 'tiago@saleta.test', name: 'Tiago Sakamoto', city: 'Belo Horizonte, MG' },
];

export const HOSTS = {
  clinic: {
    email: LOGINS.host,
    name: 'Helena Prado',
    city: 'São Paulo, SP',
    bio: 'Psicóloga há 18 anos. Abri a Clínica Ipê para quem quer atender bem sem o custo de um consultório próprio.',
  },
  saoPaulo: {
    email: 'marcos@saleta.test',
    name: 'Marcos Vilela',
    city: 'São Paulo, SP',
    bio: 'Administro salas e estúdios perto do metrô.',
  },
  rio: {
    email: 'luiza@saleta.test',
    name: 'Luiza Bastos',
    city: 'Rio de Janeiro, RJ',
    bio: 'Arquiteta. Cada sala foi projetada por mim, com luz natural e silêncio.',
  },
  beloHorizonte: {
    email: 'otavio@saleta.test',
    name: 'Otávio Resende',
    city: 'Belo Horizonte, MG',
    bio: 'O café passado na hora é por conta da casa.',
  },
  manaus: {
    email: 'nayara@saleta.test',
    name: 'Nayara Lins',
    city: 'Manaus, AM',
    bio: 'Salas climatizadas, com gerador e internet redundante.',
  },
} satisfies Record<string, SamplePerson>;
