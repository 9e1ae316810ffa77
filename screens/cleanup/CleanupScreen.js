import { router } from 'expo-router';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PermissionNeeded } from '../../components/PermissionNeeded';
import { Progress } from '../../components/Progress';
import { Row } from '../../components/Row';
import { TabScreen } from '../../components/Screen';
import { GROUP_KINDS } from '../../config/cleanup';
import { cancelScan, scanPhotos } from '../../jobs/cleanup/scanPhotos';
import { reportError } from '../../jobs/reportError';
import { countUnchecked, extrasOf } from '../../lib/likeness/extras';
import { strings } from '../../locales';
import { chooseAccessiblePhotos, hasPhotoLibrary } from '../../services/photoLibrary';
import { useCleanup } from '../../stores/cleanup';
import { sizeText } from './sizeText';

const words = strings.cleanup;
const GROUP_ICONS = {
  duplicate: 'copy',
  similar: 'images',
  largeVideo: 'videocam',
  screenshot: 'phone-portrait',
};

const scan = () => scanPhotos().catch(reportError);

export const CleanupScreen = () => (
  <TabScreen title={words.title}>
    <Content />
  </TabScreen>
);

function Content() {
  const status = useCleanup((state) => state.status);
  if (!hasPhotoLibrary) {
    return (
      <EmptyState icon="phone-portrait-outline" title={words.unavailable} message={words.unavailableWhy} />
    );
  }
  if (status === 'idle') {
    return (
      <EmptyState icon="sparkles-outline" title={words.intro} message={words.introWhy}>
        <Button label={words.scan} onPress={scan} />
      </EmptyState>
    );
  }
  if (status === 'denied') {
    return (
      <PermissionNeeded icon="images-outline" title={words.denied} message={words.deniedWhy} onRetry={scan} />
    );
  }
  return <Results status={status} />;
}

function Results({ status }) {
  const groups = useCleanup((state) => state.groups);
  const skipped = useCleanup((state) => state.skipped);
  const isLimited = useCleanup((state) => state.isLimited);
  const unchecked = status === 'done' ? countUnchecked(groups) : 0;
  return (
    <>
      {isLimited && (
        <Notice message={words.limited} tone="warning">
          <Button
            kind="tinted"
            tone="warning"
            label={words.choosePhotos}
            onPress={() => chooseAccessiblePhotos().catch(reportError)}
          />
        </Notice>
      )}
      {status === 'scanning' && <ScanProgress />}
      {status === 'stopped' && <Notice message={words.stopped} />}
      <Card>
        {GROUP_KINDS.map((kind) => (
          <GroupRow key={kind} group={groups[kind]} isFinal={status === 'done'} />
        ))}
      </Card>
      {skipped.inCloud > 0 && <Notice message={words.skippedInCloud(skipped.inCloud)} />}
      {skipped.unreadable > 0 && <Notice message={words.skippedUnreadable(skipped.unreadable)} />}
      {unchecked > 0 && <Notice message={words.unchecked(unchecked)} />}
      {status !== 'scanning' && (
        <Button kind="tinted" icon="refresh" label={words.scanAgain} onPress={scan} />
      )}
    </>
  );
}

function ScanProgress() {
  const progress = useCleanup((state) => state.progress);
  const label = progress
    ? words.stageProgress(words.stages[progress.stage], progress.done, progress.total)
    : words.stages.listing;
  return (
    <Card>
      <Progress label={label} progress={progress} onCancel={cancelScan} />
    </Card>
  );
}

function GroupRow({ group, isFinal }) {
  const { kind, assets } = group;
  const look = { label: words.groups[kind], icon: GROUP_ICONS[kind] };
  if (assets.length === 0) return <Row {...look} detail={isFinal ? words.noneFound : words.noneYet} />;
  const extras = extrasOf(group);
  const lines = [words.summary(assets.length, sizeText(assets))];
  if (extras.length > 0 && extras.length < assets.length) lines.push(words.canFree(sizeText(extras)));
  else if (extras.length === 0 && isFinal) lines.push(words.chooseYourself);
  return (
    <Row {...look} detail={lines.join('\n')} onPress={() => router.navigate(`/cleanup/${kind}`)} opens />
  );
}
