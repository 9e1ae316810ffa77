import fc from 'fast-check';
import { PDFName, PDFRawStream } from 'pdf-lib';
import { assemblePdf } from '../../lib/assemble/assemblePdf';
import { loadPdf } from '../../lib/pdf/loadPdf';
import { allObjects, listOf, valueAt } from '../../lib/pdf/objects';
import { savePdf } from '../../lib/pdf/savePdf';
import { assembled, everythingIn, pdfWith, text } from '../support/assembling';
import { readPdf } from '../support/readPdf';
import { encrypted } from '../support/samplePdfs';

const listAt = (...path) => listOf(valueAt(...path));

/** Merges two files of two pages each, A and B, which `change(tools, letter)` makes alike. */
async function mergedPair(change) {
  const files = await Promise.all(
    ['A', 'B'].map((letter) => pdfWith([`${letter}1`, `${letter}2`], (t) => change(t, letter))),
  );
  const bytes = await assembled(files.flatMap((file) => [0, 1].map((index) => [file, index])));
  const read = readPdf(bytes);
  expect(read.warnings).toEqual([]);
  const pdf = await loadPdf(bytes);
  return { ...read, bytes, catalog: pdf.catalog, nodes: pdf.getPages().map(({ node }) => node) };
}

test('any choice of pages comes out in order, turned, with what each inherited', async () => {
  const inheriting = await pdfWith(['B0', 'B1', 'B2'], ({ context, catalog, pages, set }) => {
    set(catalog.Pages(), { Rotate: 270, MediaBox: [0, 0, 500, 500], CropBox: [0, 0, 400, 400] });
    for (const page of pages) context.lookup(page).delete(PDFName.MediaBox);
  });
  const files = { A: await pdfWith(['A0', 'A1', 'A2']), B: inheriting };
  const page = fc.tuple(fc.constantFrom('A', 'B'), fc.nat(2), fc.constantFrom(0, 90, 180, 270));
  await fc.assert(
    fc.asyncProperty(fc.array(page, { minLength: 1 }), async (pages) => {
      const bytes = await assembled(pages.map(([letter, ...rest]) => [files[letter], ...rest]));
      expect(readPdf(bytes).pages).toMatchObject(
        pages.map(([letter, index, rotation]) => ({
          text: letter + index,
          ...(letter === 'A' ? { rotation } : { rotation: (270 + rotation) % 360, width: 400 }),
        })),
      );
    }),
    { seed: 12, numRuns: 25 },
  );
});

test('links and bookmarks reach their own pages when two files use the same names', async () => {
  const { pages, outline, catalog } = await mergedPair((t, letter) => {
    t.link(0, { Dest: t.to(1) });
    t.link(0, { Dest: 'old' });
    t.link(0, { A: { S: 'GoTo', D: text('end') } });
    t.link(0, { A: { S: 'URI', URI: text('https://example.com/') } });
    t.set(t.catalog, {
      Dests: { old: t.to(1) },
      Names: { Dests: { Names: [text('end'), { D: t.to(1) }] } },
      Outlines: t.bookmark({}, [
        t.bookmark({ Title: text(letter), Dest: t.to(0) }, [
          t.bookmark({ Title: text('End'), Dest: text('end') }),
        ]),
      ]),
    });
  });
  expect(pages.map(({ links }) => links.map(({ page }) => page))).toEqual([
    [1, 1, 1, null],
    [],
    [3, 3, 3, null],
    [],
  ]);
  expect(outline).toMatchObject([
    { title: 'A', page: 0, down: [{ page: 1 }] },
    { title: 'B', page: 2, down: [{ page: 3 }] },
  ]);
  const names = listAt(catalog, 'Names', 'Dests', 'Names').flatMap((item) => item.decodeText?.() ?? []);
  expect(names).toEqual(['end', 'end_2', 'old', 'old_2']);
});

test('two forms with the same names keep their own values, fonts and sums', async () => {
  const { pages, nodes, catalog } = await mergedPair((t, letter) => {
    const sum = {
      S: 'JavaScript',
      JS: text('AFSimple_Calculate("SUM", new Array("who.name")); getField("total")'),
    };
    const total = t.field(1, 'total', `${letter} total`, { AA: { C: sum } });
    const Fields = [t.parent({ T: text('who') }, [t.field(0, 'name', letter)]), total];
    const F = t.add({ Type: 'Font', Subtype: 'Type1', BaseFont: letter === 'A' ? 'Courier' : 'Times-Roman' });
    t.set(t.catalog, { AcroForm: { Fields, CO: [total], DA: text('/F 9 Tf'), DR: { Font: { F } } } });
  });
  expect(pages.flatMap(({ fields }) => fields.map(({ name, value }) => `${name}=${value}`))).toEqual([
    'who.name=A',
    'total=A total',
    'who_2.name=B',
    'total_2=B total',
  ]);
  const [total] = listAt(nodes[3], 'Annots');
  const [, font] = valueAt(total, 'DA')
    .decodeText()
    .match(/\/(\S+)/);
  expect(String(valueAt(catalog, 'AcroForm', 'DR', 'Font', font, 'BaseFont'))).toBe('/Times-Roman');
  expect(valueAt(total, 'AA', 'C', 'JS').decodeText()).toBe(
    'AFSimple_Calculate("SUM", new Array("who_2.name")); getField("total_2")',
  );
  expect(listAt(catalog, 'AcroForm', 'CO')).toHaveLength(2);
});

test('a page listed twice has its own comments, popups and replies, and shows its fields on both', async () => {
  const file = await pdfWith(['one'], (t) => {
    const comment = t.annotate(0, { Subtype: 'Text', Contents: text('Why?') });
    t.set(comment, { Popup: t.annotate(0, { Subtype: 'Popup', Parent: comment }) });
    t.annotate(0, { Subtype: 'Text', Contents: text('Because'), IRT: comment });
    t.set(t.catalog, { AcroForm: { Fields: [t.field(0, 'name', 'Ann')] } });
  });
  const bytes = await assembled([
    [file, 0, 90],
    [file, 0],
  ]);
  const shown = {
    annotations: [{ contents: 'Why?' }, { contents: 'Because' }],
    fields: [{ name: 'name', value: 'Ann' }],
  };
  expect(readPdf(bytes).pages).toMatchObject([
    { ...shown, rotation: 90 },
    { ...shown, rotation: 0 },
  ]);
  const pdf = await loadPdf(bytes);
  const [field] = listAt(pdf.catalog, 'AcroForm', 'Fields');
  pdf.getPages().forEach(({ node }, index) => {
    const [comment, popup, reply, widget] = listAt(node, 'Annots');
    expect(valueAt(comment, 'P')).toBe(node);
    expect(valueAt(comment, 'Popup')).toBe(popup);
    expect(valueAt(popup, 'Parent')).toBe(comment);
    expect(valueAt(reply, 'IRT')).toBe(comment);
    expect(listAt(field, 'Kids')[index]).toBe(widget);
  });
});

test('layers stay shown or hidden, however each file says so', async () => {
  const { pages } = await mergedPair((t, letter) => {
    const [On, Off] = ['On', 'Off'].map((name) => t.add({ Type: 'OCG', Name: text(name) }));
    const content = ['On', 'Off']
      .map((name) => `/OC /${name} BDC BT /F 9 Tf 9 9 Td (${name}) Tj ET EMC`)
      .join('\n');
    t.set(t.pages[0], {
      Contents: t.stream(content),
      Resources: { Font: { F: t.font }, Properties: { On, Off } },
    });
    t.set(t.catalog, {
      OCProperties: { OCGs: [On, Off], D: letter === 'A' ? { OFF: [Off] } : { BaseState: 'OFF', ON: [On] } },
    });
  });
  expect(pages.map((page) => page.text)).toEqual(['On', 'A2', 'On', 'B2']);
});

test('attachments of the same name both stay', async () => {
  const { attachments, bytes } = await mergedPair((t, letter) => {
    const file = t.add({ Type: 'Filespec', F: text('a.txt'), EF: { F: t.stream(`attached to ${letter}`) } });
    t.set(t.catalog, { Names: { EmbeddedFiles: { Names: [text('a.txt'), file] } } });
  });
  expect(attachments).toHaveLength(2);
  expect((await everythingIn(bytes)).match(/attached to ./g).sort()).toEqual([
    'attached to A',
    'attached to B',
  ]);
});

test('each page still finds its own tags, with their roles and identifiers', async () => {
  const { catalog, nodes } = await mergedPair((t, letter) => {
    const tag = t.tag({ S: 'Body', Pg: t.set(t.pages[1], { StructParents: 7 }), ID: text('id') }, [0]);
    const root = {
      ParentTree: { Nums: [7, [tag]] },
      IDTree: { Names: [text('id'), tag] },
      RoleMap: { Body: letter === 'A' ? 'P' : 'H1' },
    };
    t.set(t.catalog, { StructTreeRoot: t.tag(root, [tag]) });
  });
  const root = valueAt(catalog, 'StructTreeRoot');
  const find = (list, key) =>
    list[list.findIndex((item, at) => at % 2 === 0 && String(item) === String(key)) + 1];
  const roles = [nodes[1], nodes[3]].map((node) => {
    const [tag] = listOf(find(listAt(root, 'ParentTree', 'Nums'), valueAt(node, 'StructParents')));
    expect(valueAt(tag, 'Pg')).toBe(node);
    expect(valueAt(tag, 'P')).toBe(valueAt(root, 'K'));
    expect(find(listAt(root, 'IDTree', 'Names'), valueAt(tag, 'ID'))).toBe(tag);
    return String(valueAt(root, 'RoleMap').get(valueAt(tag, 'S')));
  });
  expect(roles).toEqual(['/P', '/H1']);
});

test('tags are read in the new order of the pages', async () => {
  const file = await pdfWith(['a', 'b'], (t) => {
    const tags = [0, 0, 1].map((page, at) => t.tag({ S: `H${at + 1}`, Pg: t.pages[page] }, [at]));
    t.set(t.catalog, { StructTreeRoot: t.tag({}, [t.tag({ S: 'Document' }, tags)]) });
  });
  const { catalog } = await loadPdf(await assembled([1, 0].map((index) => [file, index])));
  const [whole] = listAt(catalog, 'StructTreeRoot', 'K');
  expect(listAt(whole, 'K').map((tag) => String(valueAt(tag, 'S')))).toEqual(['/H3', '/H1', '/H2']);
});

test('page labels follow their pages, unless they only count them', async () => {
  async function labelsAfterDeletion(Nums) {
    const file = await pdfWith(['a', 'b', 'c'], (t) => t.set(t.catalog, { PageLabels: { Nums } }));
    const { catalog } = await loadPdf(
      await assembled([
        [file, 1],
        [file, 2],
      ]),
    );
    return listAt(catalog, 'PageLabels', 'Nums').map(
      (item) => item.asNumber?.() ?? `${valueAt(item, 'S')} ${valueAt(item, 'St')}`,
    );
  }
  expect(await labelsAfterDeletion([0, { S: 'r' }, 2, { S: 'D' }])).toEqual([0, '/r 2', 1, '/D 1']);
  expect(await labelsAfterDeletion([0, { S: 'D' }])).toEqual([]);
});

test('XFA stays only while the pages are as it describes them', async () => {
  const file = await pdfWith(['a', 'b'], (t) =>
    t.set(t.catalog, { AcroForm: { Fields: [], XFA: t.stream('<template/>') } }),
  );
  const inOrder = async (indexes) => everythingIn(await assembled(indexes.map((index) => [file, index])));
  expect(await inOrder([0, 1])).toContain('<template/>');
  expect(await inOrder([1, 0])).not.toContain('<template/>');
});

test('streams move over as the same objects', async () => {
  const pdfs = await Promise.all(['a', 'b'].map(async (words) => loadPdf(await pdfWith([words]))));
  const streamsOf = ({ context }) => allObjects(context).filter((object) => object instanceof PDFRawStream);
  const before = pdfs.flatMap(streamsOf);
  const after = streamsOf(await assemblePdf(pdfs.map((pdf) => ({ pdf, index: 0, rotation: 0 }))));
  expect(before.map((stream) => after.includes(stream))).toEqual([true, true]);
});

test('a page of a locked file makes the result need its password', async () => {
  const password = 'sesame';
  const pdfs = [
    await loadPdf(await pdfWith(['open'])),
    await loadPdf(encrypted(await pdfWith(['locked']), password), { password }),
  ];
  const bytes = await savePdf(await assemblePdf(pdfs.map((pdf) => ({ pdf, index: 0, rotation: 0 }))));
  expect(readPdf(bytes, { password })).toMatchObject({
    needsPassword: true,
    pages: [{ text: 'open' }, { text: 'locked' }],
  });
});

test('a pause that throws cancels, and a page that does not exist is an error', async () => {
  const file = await pdfWith(['a']);
  await expect(
    assembled([[file, 0]], { pause: () => Promise.reject(new Error('Cancelled')) }),
  ).rejects.toThrow('Cancelled');
  await expect(assembled([[file, 1]])).rejects.toThrow('No page at index 1');
});
