import { createFolder, renameFolder } from '../../jobs/folders';
import { strings } from '../../locales';
import { askText } from '../../stores/overlays';

const text = strings.library.folders;

export const askForNewFolder = () =>
  askText({ title: text.new, label: text.name, confirmLabel: text.create, onSubmit: createFolder });

export const askForFolderName = (folder) =>
  askText({
    title: text.renameTitle,
    label: text.name,
    initialValue: folder.name,
    onSubmit: (name) => renameFolder(folder, name),
  });
