import type { ReactNode } from 'react';
import { OnceConfirmed } from '../../components/account/CodeForm';
import { LoadedScreen } from '../../components/chrome/LoadedScreen';
import { BusinessForm } from '../../components/earnings/BusinessForm';
import { useBusiness } from '../../hooks/earnings';
import { useWords } from '../../i18n/use-words';

export default function BusinessDetails(): ReactNode {
  const { t } = useWords();
  return (
    <OnceConfirmed title={t('business.title')}>
      <LoadedScreen title={t('business.title')} query={useBusiness()}>
        {(business) => <BusinessForm business={business} />}
      </LoadedScreen>
    </OnceConfirmed>
  );
}
