export interface State {
  code: string;
  name: string;
  /** GeoNames' first-level administrative code. */
  geoNames: string;
}

const NAMES: Record<string, readonly [name: string, geoNames: string]> = {
  AC: ['Acre', '01'],
  AL: ['Alagoas', '02'],
  AM: ['Amazonas', '04'],
  AP: ['Amapá', '03'],
  BA: ['Bahia', '05'],
  CE: ['Ceará', '06'],
  DF: ['Distrito Federal', '07'],
  ES: ['Espírito Santo', '08'],
  GO: ['Goiás', '29'],
  MA: ['Maranhão', '13'],
  MG: ['Minas Gerais', '15'],
  MS: ['Mato Grosso do Sul', '11'],
  MT: ['Mato Grosso', '14'],
  PA: ['Pará', '16'],
  PB: ['Paraíba', '17'],
  PE: ['Pernambuco', '30'],
  PI: ['Piauí', '20'],
  PR: ['Paraná', '18'],
  RJ: ['Rio de Janeiro', '21'],
  RN: ['Rio Grande do Norte', '22'],
  RO: ['Rondônia', '24'],
  RR: ['Roraima', '25'],
  RS: ['Rio Grande do Sul', '23'],
  SC: ['Santa Catarina', '26'],
  SE: ['Sergipe', '28'],
  SP: ['São Paulo', '27'],
  TO: ['Tocantins', '31'],
};

export const STATES: State[] = Object.entries(NAMES).map(([code, [name, geoNames]]) => ({
  code,
  name,
  geoNames,
}));
