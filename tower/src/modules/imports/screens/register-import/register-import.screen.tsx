import {
  REGISTER_COLUMNS,
  type Register,
  type RegisterReport,
} from '@haulnote/contract/imports/register.schema';
import type { ReactNode } from 'react';
import { Navigate } from 'react-router';
import { useText } from '../../../../shared/i18n/text.hook';
import { useIsAdmin } from '../../../../shared/session.context';
import { EntriesTable } from '../../components/entries-table.component';
import { SHEET_ENDINGS } from '../../components/file-drop.component';
import { ImportFlow } from '../../components/import-flow.component';
import { ImportResult } from '../../components/import-result.component';
import { Preview } from '../../components/preview.component';
import { useCounted } from '../../hooks/counted.hook';
import { registerText } from '../../register.locales';
import { useRegisterImportViewModel } from './register-import.view-model';

const LIST_PAGES: Record<Register, string> = {
  drivers: '/drivers',
  vehicles: '/vehicles',
  sites: '/customers',
};
const INVITATIONS_PAGE = '/drivers';

const RegisterImportScreen = ({ register }: { register: Register }): ReactNode => {
  const t = useText(registerText);
  const counted = useCounted();
  const model = useRegisterImportViewModel(register);

  /** As in "60 drivers and 58 vehicles". */
  const addedIn = ({ lists }: RegisterReport): { entries: string | undefined } => {
    const [first, second] = lists.flatMap(({ kind, added }) =>
      added > 0 ? t(kind, counted(added)) : [],
    );
    return { entries: second ? t('both', { first, second }) : first };
  };

  const renderPreview = (report: RegisterReport): ReactNode => (
    <Preview
      report={report}
      model={model}
      fieldGroups={REGISTER_COLUMNS[register]}
      figures={[
        ...report.lists.map(({ kind, added }): [string, number] => [t(`new.${kind}`), added]),
        [t('updated'), report.updated],
        [t('kept'), report.kept],
      ]}
      lists={report.lists.map(list => ({
        name: `${list.kind}s`,
        count: list.added + list.updated + list.kept,
        content: <EntriesTable list={list} />,
      }))}
    />
  );

  const renderResult = (report: RegisterReport): ReactNode => {
    const hasNewDrivers = report.lists.some(({ kind, added }) => kind === 'driver' && added > 0);
    return (
      <ImportResult
        report={report}
        addedText={t('done', addedIn(report))}
        hints={[hasNewDrivers && t('inviteHint')]}
        next={
          hasNewDrivers
            ? { to: INVITATIONS_PAGE, label: t('invite') }
            : { to: LIST_PAGES[register], label: t(`see.${register}`) }
        }
        onMore={() => model.chooseFiles([])}
      />
    );
  };

  return (
    <ImportFlow
      title={t(`title.${register}`)}
      wanted={{
        title: t('drop'),
        hint: `${t(`hint.${register}`)} ${t('limits')}`,
        endings: SHEET_ENDINGS,
      }}
      model={model}
      describeAdded={report => t('commit', addedIn(report))}
      renderPreview={renderPreview}
      renderResult={renderResult}
    />
  );
};

export const DriversImportScreen = (): ReactNode =>
  useIsAdmin() ? (
    <RegisterImportScreen register="drivers" />
  ) : (
    <Navigate to={LIST_PAGES.drivers} replace />
  );

export const VehiclesImportScreen = (): ReactNode => <RegisterImportScreen register="vehicles" />;

export const SitesImportScreen = (): ReactNode => <RegisterImportScreen register="sites" />;
