import type { ReactNode } from 'react';
import { useWords } from '../../i18n/use-words';
import { Globe } from '../ui/icons';
import { Fact } from '../ui/Row';

interface Zoned {
  timezone: string;
  utcOffset: number;
  date: string;
}

const isDeviceZone = ({ utcOffset, date }: Zoned): boolean =>
  utcOffset === -new Date(`${date}T12:00`).getTimezoneOffset();

/** Names the space's time zone, if the device's clock reads otherwise on that date. */
export function ZoneNote(zoned: Zoned): ReactNode {
  const { t, f } = useWords();
  if (isDeviceZone(zoned)) return null;
  const minutes = Math.abs(zoned.utcOffset);
  const offset = `${zoned.utcOffset < 0 ? '−' : '+'}${Math.floor(minutes / 60)}${minutes % 60 > 0 ? `:${minutes % 60}` : ''}`;
  return <Fact icon={Globe}>{t('common.zoneNote', { zone: f.zone(zoned.timezone), offset })}</Fact>;
}
