import { linesOf, type LogbookLine } from '@haulnote/contract/journey/logbook-lines.rule';
import type { Logbook } from '@haulnote/contract/journey/logbook.schema';
import { isWithin } from '@haulnote/contract/timesheets/month.rule';
import type { TimesheetDay } from '@haulnote/contract/timesheets/timesheet.rule';
import { describeLength } from '@haulnote/presentation/journey/logbook-wording.util';
import { logbookText } from '@haulnote/presentation/journey/logbook.locales';
import { termText } from '@haulnote/presentation/text/term.locales';
import { describeGaps } from '@haulnote/presentation/timesheets/timesheet-wording.util';
import { timesheetText } from '@haulnote/presentation/timesheets/timesheet.locales';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { palette } from '../../../shared/theme';
import { AddButton } from '../../../shared/ui/add-button.component';
import { Banner } from '../../../shared/ui/banner.component';
import { Dialog } from '../../../shared/ui/dialog.component';
import { TypedText } from '../../../shared/ui/text.component';
import { tripsAround } from '../day-trips.rule';
import { useTimesheetFormat } from '../hooks/timesheet-format.hook';
import { timesheetsText } from '../timesheets.locales';
import { CorrectionDialog } from './correction-dialog.component';
import { EntryOrigin } from './entry-origin.component';

const Entry = ({ line, onCorrect }: { line: LogbookLine; onCorrect(): void }): ReactNode => {
  const t = useText(timesheetsText);
  const words = useText(timesheetText);
  const event = useText(termText)(`journey.${line.type}`);
  const time = useTimesheetFormat().time(line.from);
  const length = describeLength(line, useText(logbookText), useFormat());
  const look = line.struckBy && { td: 'line-through', c: 'dimmed' };
  return (
    <Group
      component="li"
      gap="sm"
      py={6}
      mih={43}
      wrap="nowrap"
      style={{ borderTop: `1px solid ${palette.border}` }}
    >
      <Text w={44} flex="none" {...look}>
        {time}
      </Text>
      <Stack gap={2} flex={1}>
        <Text fw={600} {...look}>
          {event}
        </Text>
        <TypedText>{line.note}</TypedText>
        <EntryOrigin entry={line} />
      </Stack>
      <Text c={palette.secondary} maw={150} ta="right">
        {line.isOngoing ? words('ongoing') : length}
      </Text>
      <Group w={80} flex="none" justify="end">
        {line.source === 'logged' && !line.struckBy && (
          <Button
            variant="default"
            size="xs"
            aria-label={t('correctNamed', { event, time })}
            onClick={onCorrect}
          >
            {t('correct')}
          </Button>
        )}
      </Group>
    </Group>
  );
};

interface DayDialogProps {
  driverId: string;
  logbook: Logbook;
  day: TimesheetDay;
  onClose(): void;
}

/** The entries behind one day's figures, and the way to correct them. */
export const DayDialog = ({ driverId, logbook, day, onClose }: DayDialogProps): ReactNode => {
  const t = useText(timesheetsText);
  const words = useText(timesheetText);
  const format = useFormat();
  const [editing, setEditing] = useState<{ original: LogbookLine | null } | null>(null);
  const allLines = useMemo(() => linesOf(logbook), [logbook]);
  const lines = allLines.filter(({ from }) => isWithin(from, day));
  const trips = tripsAround(logbook.trips, allLines, day);

  if (editing)
    return (
      <CorrectionDialog
        driverId={driverId}
        original={editing.original}
        trips={trips}
        at={(editing.original ?? lines.at(-1) ?? day).from}
        onClose={() => setEditing(null)}
      />
    );
  return (
    <Dialog title={format.day(day.day)} size="lg" onClose={onClose}>
      <Stack gap="sm">
        {day.gaps.length > 0 && <Banner tone="unsent">{describeGaps(day, words)}</Banner>}
        {lines.length === 0 ? (
          <Text c="dimmed">{t('noEntries')}</Text>
        ) : (
          <Stack component="ol" gap={0} m={0} p={0}>
            {lines.map(line => (
              <Entry key={line.id} line={line} onCorrect={() => setEditing({ original: line })} />
            ))}
          </Stack>
        )}
        {trips.length === 0 ? (
          <Text c="dimmed">{t('noTrip')}</Text>
        ) : (
          <AddButton onClick={() => setEditing({ original: null })}>{t('add')}</AddButton>
        )}
      </Stack>
    </Dialog>
  );
};
