import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync, zipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { importCnefe } from '../src/services/places/cnefe-import';
import { MANAUS } from '../../test/support/client';
import { operator } from './operator';
import { useWorld } from './world';

const world = useWorld();
const best = async (q) => (await world.visitor.list('/places', { q }))[0];

test.each([
  ['São Paulo', 'São Paulo SP'],
  ['  SAO   PAULO - sp ', 'São Paulo SP'],
  ['sao', 'São Paulo SP'],
  ['s paulo', 'São Paulo SP'],
  ['rio', 'Rio de Janeiro RJ'],
  ['rio d', 'Rio de Janeiro RJ'],
  ['belo hor', 'Belo Horizonte MG'],
  ['BH', 'Belo Horizonte MG'],
  ['Manaus, Amazonas, Brasil', 'Manaus AM'],
  ['palmas', 'Palmas TO'],
  ['Palmas/PR', 'Palmas PR'],
  ['recife pe', 'Recife PE'],
  ['Moema, São Paulo', 'Moema SP'],
  ['copacabana', 'Copacabana RJ'],
  ['sta maria rs', 'Santa Maria RS'],
  ["santa barbara d'oeste", "Santa Bárbara d'Oeste SP"],
])('%j finds %s', async (q, expected) => {
  const { name, state } = await best(q);
  expect(`${name} ${state}`).toBe(expected);
});

test.each(['', '%', "' & :* | !", 'zzzzqq'])('%j finds nothing', async (q) => {
  expect(await best(q)).toBeUndefined();
});

test('the cities that have spaces are offered, and a point has its neighbours', async () => {
  await world.host.publish(MANAUS);
  expect(await world.visitor.list('/places/busiest')).toMatchObject([{ name: 'Manaus' }]);
  expect(
    (await world.visitor.list('/places/nearby', { lat: -22.97, lng: -43.185 }))[0],
  ).toMatchObject({ name: 'Copacabana', city: 'Rio de Janeiro', precision: 'district' });
});

describe('street addresses', () => {
  const HEADER =
    'COD_UNICO_ENDERECO;COD_MUNICIPIO;CEP;DSC_LOCALIDADE;NOM_TIPO_SEGLOGR;NOM_TITULO_SEGLOGR;NOM_SEGLOGR;NUM_ENDERECO;LATITUDE;LONGITUDE;DSC_ESTABELECIMENTO';
  const ROWS = [
    '1;2304400;60111222;CENTRO;AVENIDA;DOUTOR;FULANO BELTRANO;100;-3.7301;-38.5201;BAR "DO ZE',
    '1;2304400;60111222;CENTRO;AVENIDA;DOUTOR;FULANO BELTRANO;100;-3.7301;-38.5201;',
    '2;2304400;60111333;ALDEOTA;AVENIDA;DOUTOR;FULANO BELTRANO;1722;-3.7402;-38.5002;',
    '3;2304400;60111444;CENTRO;RUA;;7 DE SETEMBRO;0;-3.7103;-38.5303;',
    '4;2304400;60111555;CENTRO;RUA;;SAO PAULO;55;-3.7204;-38.5404;',
    '5;2312908;62010111;CENTRO;AVENIDA;DOUTOR;FULANO BELTRANO;100;-3.6805;-40.3505;',
    '6;3550308;01310100;BELA VISTA;AVENIDA;;PAULISTA;900;-23.5656;-46.6516;',
    '7;2307601;62930000;CENTRO;RUA;;UM;1;-5.1407;-38.0907;',
    '8;2307601;62930000;CENTRO;RUA;;DOIS;2;-5.1408;-38.0908;',
    '9;2304400;60111222;CENTRO;RUA;;SEM POSICAO;1;;;',
  ];
  const csv = Buffer.from([HEADER, ...ROWS, '', ''].join('\r\n'));
  let folder;
  async function saved(name, bytes) {
    await writeFile(join(folder, name), bytes);
    return join(folder, name);
  }
  const importFile = async (name, bytes) =>
    importCnefe(world.context.db, await saved(name, bytes), () => undefined);

  beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), 'saleta-cnefe-'));
    const { output } = await operator(
      world,
      'import-addresses',
      await saved('23_CE.zip', zipSync({ '23_CE.csv': csv })),
    );
    expect(output).toContain('imported 9 addresses, skipped 1');
  });
  afterAll(() => rm(folder, { recursive: true }));

  test.each([
    ['Av. Dr. Fulano Beltrano, 1.722, Fortaleza', -3.7402, 'address'],
    ['av dr fulano beltrano 100 sobral', -3.6805, 'address'],
    ['Rua Fulano Beltrano, nº 110, sala 4 - Centro, Fortaleza - CE', -3.7301, 'address'],
    ['Avenida Fulano Beltrano 1500 Fortaleza Ceará', -3.7402, 'street'],
    ['R. 7 de Setembro, 80, Fortaleza', -3.7103, 'street'],
    ['Rua São Paulo, 55, Fortaleza', -3.7204, 'address'],
    ['Rua São Paulo', -3.7204, 'street'],
    ['Av. Paulista, 900 - Bela Vista, São Paulo - SP, 01310-100', -23.5656, 'address'],
    ['av paulista 900 sao paulo', -23.5656, 'address'],
    ['60111-333', -3.7402, 'street'],
    ['60111333', -3.7402, 'street'],
    ['CEP 60.111-333, 1722', -3.7402, 'address'],
  ])('%j lands at %f as a(n) %s', async (q, lat, precision) => {
    expect(await best(q)).toMatchObject({ lat, precision });
  });

  test('an unknown street, or the CEP of a whole town, says only the district or city', async () => {
    expect(await best('Rua Desconhecida, 10, Moema, São Paulo')).toMatchObject({
      name: 'Moema',
      precision: 'district',
    });
    expect(await best('Av. Fulano Beltrano, 100, Recife')).toMatchObject({
      name: 'Recife',
      precision: 'city',
    });
    expect(await best('62930-000')).toMatchObject({ name: 'Limoeiro do Norte', precision: 'city' });
  });

  test('a space gets a pin from its address only when the street is beyond doubt', async () => {
    const latOf = async (address) => (await world.host.post('/spaces', { address })).lat;
    expect(
      await Promise.all(
        [
          'Av. Dr. Fulano Beltrano, 100, Sobral',
          'Av. Dr. Fulano Beltrano, 100',
          'Rua Desconhecida, 10, Fortaleza',
        ].map(latOf),
      ),
    ).toEqual([-3.6805, null, null]);
  });

  test('importing again, in any form, changes nothing', async () => {
    const stored = () =>
      world.query(
        'select * from streets join street_numbers on street_id = id order by id, number',
      );
    const before = await stored();
    await importFile('again.csv.gz', gzipSync(csv));
    await importFile(
      'excel.csv',
      `\ufeff${csv
        .toString()
        .replace(/(\d)\.(\d)/g, '$1,$2')
        .replace('01310100', '1310100')};;;\r\n`,
    );
    expect(await stored()).toEqual(before);
  });

  test.each([
    ['other.csv', 'a,b\n1,2', 'lacks COD_MUNICIPIO'],
    [
      'broken.csv',
      `${HEADER}\n${ROWS[0].replace('-3.7301', '-3.730.100')}`,
      'row 2: "-3.730.100" is not a valid LATITUDE',
    ],
    ['broken.zip', 'not a zip', "Can't read"],
    ['broken.csv.gz', gzipSync(csv).subarray(0, 200), "Can't read"],
    ['empty.csv', '', 'has no addresses'],
  ])('%s is refused with its cause', async (name, bytes, message) => {
    await expect(importFile(name, bytes)).rejects.toThrow(message);
  });
});
