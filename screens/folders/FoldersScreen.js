import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useSortedFolders } from '../../hooks/useSortedFolders';
import { deleteFolder } from '../../jobs/folders';
import { reportError } from '../../jobs/reportError';
import { strings } from '../../locales';
import { confirm } from '../../stores/overlays';
import { askForFolderName, askForNewFolder } from './askForFolder';

const { common } = strings;
const text = strings.library.folders;

async function askToDelete(folder) {
  const question = { title: text.deleteTitle(folder.name), message: text.deleteMessage };
  if (await confirm({ ...question, confirmLabel: common.delete, destructive: true })) {
    await deleteFolder(folder).catch(reportError);
  }
}

export function FoldersScreen() {
  const folders = useSortedFolders();
  return (
    <Screen title={text.title} footer={<Button icon="add" label={text.new} onPress={askForNewFolder} />}>
      {folders.length === 0 ? (
        <EmptyState icon="folder-outline" title={text.empty} message={text.emptyHint} />
      ) : (
        <Card>
          {folders.map((folder) => (
            <Row key={folder.id} label={folder.name} detail={common.documents(folder.count)}>
              <IconButton
                icon="create-outline"
                tone="primary"
                label={text.rename(folder.name)}
                onPress={() => askForFolderName(folder)}
              />
              <IconButton
                icon="trash-outline"
                tone="error"
                label={text.delete(folder.name)}
                onPress={() => askToDelete(folder)}
              />
            </Row>
          ))}
        </Card>
      )}
    </Screen>
  );
}
