import { Progress } from './Progress';
import { Sheet } from './Sheet';

/** A running `job` of useJob, with Cancel. `describe(step, total)` names the step that is under way. */
export function ProgressSheet({ title, describe, job: { progress, cancel } }) {
  const step = Math.min(Math.floor(progress.done) + 1, progress.total);
  return (
    <Sheet title={title} dismissible={false} onClose={cancel}>
      <Progress label={describe(step, progress.total)} progress={progress} onCancel={cancel} />
    </Sheet>
  );
}
