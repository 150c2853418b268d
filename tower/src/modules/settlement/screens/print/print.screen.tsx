import { settlementText } from '@haulnote/presentation/settlement/settlement.locales';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoPrintOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useText } from '../../../../shared/i18n/text.hook';
import { Loaded } from '../../../../shared/ui/loaded.component';
import { Page } from '../../../../shared/ui/page.component';
import { UnsentWarning } from '../../../accounts';
import { EachSettlement, type DriverSettlement } from '../../components/each-settlement.component';
import { SettlementSheet } from '../../components/settlement-sheet.component';
import { settlingText } from '../../settling.locales';
import { usePrintViewModel } from './print.view-model';

const Preview = (props: DriverSettlement): ReactNode => (
  <>
    <UnsentWarning driverId={props.driver.id} />
    <SettlementSheet {...props} />
  </>
);

export const PrintScreen = (): ReactNode => {
  const t = useText(settlingText);
  const words = useText(settlementText);
  const { id, query } = usePrintViewModel();
  const actions = (
    <>
      <Button variant="default" component={Link} to={`/trips/${id}`}>
        {t('backToTrip')}
      </Button>
      <Button
        leftSection={<IoPrintOutline size={18} aria-hidden />}
        disabled={!query.data}
        onClick={() => window.print()}
      >
        {t('print')}
      </Button>
    </>
  );
  return (
    <Page title={words('title')} actions={actions}>
      <Loaded query={query}>{trip => <EachSettlement trip={trip} as={Preview} />}</Loaded>
    </Page>
  );
};
