import type { Extract } from '@haulnote/contract/map/region.schema';
import { OPEN_TASK_STATES } from '@haulnote/contract/tasks/task.schema';

export type ExtractStage = 'working' | 'estimated' | 'too_large' | 'part_drawn' | 'stopped';

export const stageOfExtract = ({ step, taskState, estimate }: Extract): ExtractStage => {
  if (OPEN_TASK_STATES.includes(taskState)) return 'working';
  if (estimate) return 'estimated';
  if (taskState !== 'done') return 'stopped';
  return step === 'draw' ? 'part_drawn' : 'too_large';
};

/** "Porto Alegre" for porto-alegre-latest.osm.pbf. Empty where the file's name says nothing of the place. */
export const suggestedNameOf = ({ fileName, part }: Extract): string => {
  const stem = fileName.replace(/(-latest|-\d{6})?(\.osm)?\.pbf$/i, '');
  if (part || /\d/.test(stem)) return '';
  return stem.replace(/[-_]+/g, ' ').replace(/(^| )./g, start => start.toUpperCase());
};
