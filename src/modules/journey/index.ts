export { TimelineEvent } from './components/timeline-event.component';
