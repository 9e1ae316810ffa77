import { BadgeButton } from '../../components/Badge';
import { useJob } from '../../hooks/useJob';
import { unlockDocument } from '../../jobs/pdfs/unlock';
import { removeMarks } from '../../jobs/watermark/applyWatermark';
import { canUnmark, marksOf } from '../../lib/watermark/marksOf';
import { strings } from '../../locales';
import { choose, confirm, showToast } from '../../stores/overlays';

const { removal, angles, percent } = strings.watermark;

async function askWhich(marks) {
  if (marks.length === 1) {
    const question = { title: removal.question(marks[0].text), message: removal.outcome };
    return (await confirm({ ...question, confirmLabel: removal.confirm, destructive: true })) ? marks : null;
  }
  const each = marks.map((mark) => ({
    label: removal.one(mark.text),
    detail: removal.detail(angles[mark.angle], percent(mark.opacity)),
    icon: 'water-outline',
    marks: [mark],
  }));
  const all = { label: removal.all, icon: 'trash-outline', tone: 'error', marks };
  return (await choose({ title: removal.title, options: [...each, all] }))?.marks;
}

/** Stands among a Document's badges and not in the sheet, which the free limit can close off. */
export function RemoveMarks({ document }) {
  const job = useJob();
  if (!canUnmark(document)) return null;
  const remove = () =>
    job.run(async ({ onProgress }) => {
      const marks = await askWhich(marksOf(document));
      if (!marks) return;
      await unlockDocument(document);
      onProgress(0, 1);
      await removeMarks(document, marks);
      showToast({ title: removal.done(marks.length) });
    });
  return (
    <BadgeButton
      icon="close-circle"
      label={removal.title}
      busyLabel={job.progress && removal.busy}
      onPress={remove}
    />
  );
}
