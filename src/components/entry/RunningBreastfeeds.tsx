import type { Child } from '../../../domain/records/child';
import { useTimedBreastfeeds } from '../../store/feeds';
import BreastTimer from './bodies/feeds/BreastTimer';

interface RunningBreastfeedsProps {
  child: Child;
}

/** Two phones can each start one, and both are then shown. */
export default function RunningBreastfeeds({ child }: RunningBreastfeedsProps) {
  const feeds = useTimedBreastfeeds(child.id).currentData ?? [];
  return feeds.map((feed) => <BreastTimer key={feed.id} feed={feed} childName={child.name} />);
}
