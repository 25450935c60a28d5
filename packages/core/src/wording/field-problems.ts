import type { z } from 'zod';
import { type Language, type Phrase, say } from './language';

const PHRASES = {
  required: ['Fill this in', 'Preencha este campo'],
  invalid: ["This isn't a valid value", 'Este valor não é válido'],
  one_of: ['Use one of: {value}', 'Use um destes: {value}'],
  too_short: ['Use at least {value} characters', 'Use pelo menos {value} caracteres'],
  too_long: ['Use at most {value} characters', 'Use no máximo {value} caracteres'],
  too_few: ['Choose at least {value}', 'Escolha pelo menos {value}'],
  too_many: ['The list can have at most {value}', 'A lista pode ter no máximo {value}'],
  at_least: ['The minimum is {value}', 'O mínimo é {value}'],
  at_most: ['The maximum is {value}', 'O máximo é {value}'],
  whole_number: ['Use a whole number', 'Use um número inteiro'],
  bad_character: [
    "This has a character that we can't store",
    'Há um caractere que não podemos guardar',
  ],
  email: ['Enter an e-mail like name@example.com', 'Digite um e-mail como nome@exemplo.com'],
  code: ['Enter the 6 digits from the e-mail', 'Digite os 6 dígitos do e-mail'],
  phone: [
    'Enter a number with its area code, like (11) 91234-5678',
    'Digite o número com DDD, como (11) 91234-5678',
  ],
  cpf: ["That isn't a valid CPF. Check its digits", 'Esse CPF não é válido. Confira os dígitos'],
  cnpj: [
    "That isn't a valid CNPJ. Check its characters",
    'Esse CNPJ não é válido. Confira os caracteres',
  ],
  random: [
    'A random key has 32 letters and digits. Copy it from your bank',
    'A chave aleatória tem 32 letras e números. Copie do seu banco',
  ],
  money_invalid: ['Enter an amount like 50 or 49.90', 'Digite um valor como 50 ou 49,90'],
  money_ambiguous: [
    'That comma could mean cents or thousands. Write 1250 or 1,25',
    'Essa vírgula pode ser de centavos ou de milhar. Escreva 1250 ou 1,25',
  ],
  price_range: [
    'Use a price from R$ 0.01 to R$ 100,000.00',
    'Use um preço de R$ 0,01 a R$ 100.000,00',
  ],
  date: [
    'Enter a date from 2000 to 2099, as YYYY-MM-DD',
    'Informe uma data de 2000 a 2099, como AAAA-MM-DD',
  ],
  month: ['Enter a month as YYYY-MM', 'Informe um mês como AAAA-MM'],
  instant: [
    'Enter a date and time from 2000 to 2099, in ISO 8601',
    'Informe data e hora de 2000 a 2099, em ISO 8601',
  ],
  half_hour: ['Use a time on the hour or half hour', 'Use uma hora cheia ou meia hora'],
  timezone: ["That isn't a known time zone", 'Esse fuso horário não existe'],
  ends_before_start: ['The end must come after the start', 'O fim deve ser depois do início'],
  in_the_past: ['That time has already passed', 'Esse período já passou'],
  too_many_days: [
    'This can span at most {value} days',
    'O período pode ter no máximo {value} dias',
  ],
  periods_overlap: [
    'Two periods on the same day overlap',
    'Dois períodos do mesmo dia se sobrepõem',
  ],
  shift_needed: [
    'A shift price needs a shift. Add one below',
    'O preço por turno exige um turno. Adicione um abaixo',
  ],
  shift_name_repeated: ['Another shift has this name', 'Outro turno já tem esse nome'],
  shift_unknown: [
    'A rate is for the shift “{value}”, which this space doesn’t have',
    'Há uma tarifa para o turno “{value}”, que este espaço não tem',
  ],
  shift_ambiguous: [
    'Two shifts start then. Say which',
    'Dois turnos começam nesse horário. Diga qual',
  ],
  rate_shift: [
    'A shift rate names its shift, and other rates name none',
    'A tarifa de turno indica o turno; as outras, não',
  ],
  rate_band: ['Only hourly rates have a time band', 'Só tarifas por hora têm faixa de horário'],
  rates_overlap: [
    'Another rate already covers some of these days and times',
    'Outra tarifa já cobre parte desses dias e horários',
  ],
  min_over_max: [
    "The minimum can't be above the maximum",
    'O mínimo não pode ser maior que o máximo',
  ],
  unit_not_sold: ["This space isn't rented that way", 'Este espaço não é alugado dessa forma'],
  hours_not_sold: [
    'This space is booked for {value} hours',
    'Este espaço é reservado por {value} horas',
  ],
  series_irregular: [
    'The dates must differ and share a weekday and time',
    'As datas devem ser diferentes, no mesmo dia da semana e horário',
  ],
  photo_unknown: [
    "Use this space's own photos, each once",
    'Use as fotos deste espaço, uma vez cada',
  ],
  needed_to_publish: ['Needed to publish', 'Necessário para publicar'],
  same_email: ['That is already your e-mail', 'Esse já é o seu e-mail'],
} as const satisfies Record<string, Phrase>;

export type FieldProblem = keyof typeof PHRASES;

/** Schemas report `key` or `key:value`, so that one schema serves both languages, forms and server. */
export const fieldProblem = (key: FieldProblem, value?: string | number | bigint): string =>
  value === undefined ? key : `${key}:${value}`;

const isFieldProblem = (key: string): key is FieldProblem => Object.hasOwn(PHRASES, key);

/** Words a reported problem. Text that is already worded passes through. */
export function fieldText(reported: string, language: Language): string {
  const [key = '', ...value] = reported.split(':');
  return isFieldProblem(key) ? say(PHRASES[key], language, { value: value.join(':') }) : reported;
}

/** The error map that gives zod's own checks a key. */
export function reportIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return fieldProblem('required');
  switch (issue.code) {
    case 'too_small':
      return fieldProblem(
        issue.origin === 'string' ? 'too_short' : issue.origin === 'array' ? 'too_few' : 'at_least',
        issue.minimum,
      );
    case 'too_big':
      return fieldProblem(
        issue.origin === 'string' ? 'too_long' : issue.origin === 'array' ? 'too_many' : 'at_most',
        issue.maximum,
      );
    case 'invalid_value':
      return fieldProblem('one_of', issue.values.map(String).join(', '));
    case 'invalid_type':
      return fieldProblem(issue.expected === 'int' ? 'whole_number' : 'invalid');
    default:
      return fieldProblem('invalid');
  }
}
