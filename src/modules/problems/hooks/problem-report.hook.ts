import type { NewProblemReport } from '@haulnote/contract/problems/problem-report.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useWorkspace } from '../../../shared/app.context';
import { useStamp } from '../../../shared/forms/stamp.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { showToast } from '../../../shared/ui/toast.component';
import { problemsText } from '../problems.locales';

type Report = Pick<NewProblemReport, 'type' | 'isOver'>;

interface ProblemReporting {
  saving: Report | null;
  save(report: Report): Promise<void>;
}

/** Saves a report here and now. A second tap while it saves does nothing. */
export const useProblemReport = ({ id, code }: Trip): ProblemReporting => {
  const t = useText(problemsText);
  const common = useText(commonText);
  const { outbox } = useWorkspace();
  const stamp = useStamp();
  const [saving, setSaving] = useState<Report | null>(null);
  const isTaken = useRef(false);

  const save = async (report: Report): Promise<void> => {
    if (isTaken.current) return;
    isTaken.current = true;
    setSaving(report);
    const payload = { ...report, ...(await stamp()) };
    await outbox.save([{ id: uuid(), kind: 'problem_report', trip: { id, code }, payload }]).then(
      () => showToast(t('saved')),
      () => showToast(common('save.failed'), 'failed'),
    );
    isTaken.current = false;
    setSaving(null);
  };
  return { saving, save };
};
