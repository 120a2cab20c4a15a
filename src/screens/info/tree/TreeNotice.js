import { Card, LinkRow } from '../../../components/index.js';
import { useTreeImport } from '../../../context/stores.js';
import { useTreeProgress } from './useTreeProgress.js';

/** Leads back to an import that is under way, or whose result has not been put away. */
export function TreeNotice() {
  const name = useTreeImport(({ job }) => job?.name);
  const progress = useTreeProgress();
  if (!progress) return null;
  const { icon, tone, message } = progress;
  return (
    <Card>
      <LinkRow icon={icon} iconTone={tone} title={name} subtitle={message} to="TreeImport" />
    </Card>
  );
}
