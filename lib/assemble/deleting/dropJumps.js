import { dictAt, isNamed, listOf, numberOf, reachable, valueAt } from '../../pdf/objects';
import { linkBookmarks, readBookmarks } from '../bookmarks';
import { isJump, pageAt } from '../destinations';
import { dictsAt, entryOf, removeEntries } from '../entries';
import { inSteps } from '../inSteps';

/** The page that a link or a bookmark leads to. */
function targetOf(dict) {
  const actions = reachable(dictsAt(dict, 'A'), (action) => dictsAt(action, 'Next'));
  return pageAt(valueAt(dict, 'Dest') ?? [...actions].find(isJump)) ?? valueAt(dict, 'SE', 'Pg');
}

/** Children take the place of a bookmark that goes. A mere heading goes with the last of its children. */
function keptBookmarks(bookmarks, gone) {
  return bookmarks.flatMap((bookmark) => {
    const children = keptBookmarks(bookmark.children, gone);
    const target = targetOf(bookmark.item);
    const goes = target ? gone.has(target) : bookmark.children.length > 0 && children.length === 0;
    if (!goes) return { ...bookmark, children };
    gone.add(bookmark.item);
    return children;
  });
}

function isVisible(link) {
  const borderWidth = valueAt(link, 'BS', 'W') ?? listOf(valueAt(link, 'Border'))[2];
  return Boolean(valueAt(link, 'AP')) || numberOf(borderWidth) !== 0;
}

/** Drops the bookmarks, links and actions that lead to a deleted page. */
export async function dropJumps({ catalog, dicts }, { shown, gone }, pause) {
  const item = dictAt(catalog, 'Outlines');
  if (item)
    linkBookmarks({
      ref: entryOf(catalog, 'Outlines'),
      item,
      children: keptBookmarks(readBookmarks(item), gone),
    });

  await inSteps([...shown], pause, (link) => {
    if (!isNamed(valueAt(link, 'Subtype'), 'Link') || !gone.has(targetOf(link))) return;
    // Its frame is part of how the kept page looks.
    if (isVisible(link)) removeEntries(link, ['Dest', 'A', 'PA', 'Contents']);
    else gone.add(link);
  });
  await inSteps(dicts, pause, (dict) => isJump(dict) && gone.has(pageAt(dict)) && gone.add(dict));
  if (gone.has(pageAt(valueAt(catalog, 'OpenAction')))) removeEntries(catalog, ['OpenAction']);
}
