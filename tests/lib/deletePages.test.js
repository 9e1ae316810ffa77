import { loadPdf } from '../../lib/pdf/loadPdf';
import { listOf, valueAt } from '../../lib/pdf/objects';
import { strings } from '../../locales';
import { assembled, everythingIn, pdfWith, text } from '../support/assembling';
import { readPdf, renderPdf } from '../support/readPdf';

const IMAGE = { Subtype: 'Image', Width: 6, Height: 1, ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
const FORM = { Subtype: 'Form', BBox: [0, 0, 100, 20] };
const SCALED = '99 0 0 99 0 0 cm';

async function withoutSecondPage(change) {
  const before = await pdfWith(['one', 'two', 'three'], change);
  return {
    before,
    after: await assembled([
      [before, 0],
      [before, 2],
    ]),
  };
}

/** Gives the pages their `contents` and one resource dictionary, which they inherit. */
function share({ context, catalog, pages, add, set, stream }, resources, contents) {
  const ref = add(resources);
  set(catalog.Pages(), { Resources: ref });
  pages.forEach((page, index) => {
    const node = context.lookup(page);
    node.delete(context.obj('Resources'));
    const parts = [contents[index] ?? ''].flat();
    set(page, { Contents: parts.map((part) => (typeof part === 'string' ? stream(part) : part)) });
  });
  return ref;
}

const sharedDrawings = (firstContent) => (t) =>
  share(t, { XObject: { A: t.drawing('kept'), B: t.drawing('SECRET') } }, [firstContent(t), '/B Do']);

const HIDING_PLACES = {
  'its content, with a private key that points there': (t) => {
    const Contents = t.stream('% SECRET');
    t.set(t.pages[0], { Private: [t.set(t.pages[1], { Contents }), { Contents }] });
  },
  "a bookmark's title": (t) =>
    t.set(t.catalog, { Outlines: t.bookmark({}, [t.bookmark({ Title: text('SECRET'), Dest: t.to(1) })]) }),
  'a bookmark that gives a page number': (t) =>
    t.set(t.catalog, {
      Outlines: t.bookmark({}, [t.bookmark({ Title: text('SECRET'), A: { S: 'GoTo', D: [1, 'Fit'] } })]),
    }),
  'named destinations, and what uses them': (t) => {
    t.link(0, { Dest: 'SECRET', Contents: text('SECRET') });
    t.link(2, { A: { S: 'GoTo', D: text('SECRET 2') }, Border: [0, 0, 1], Contents: text('SECRET') });
    t.set(t.catalog, {
      Dests: { SECRET: t.to(1) },
      Names: {
        Dests: {
          Kids: [
            t.add({
              Limits: [text('SECRET 2'), text('SECRET 2')],
              Names: [text('SECRET 2'), { D: t.to(1) }],
            }),
          ],
        },
      },
      OpenAction: { S: 'GoTo', D: text('SECRET 2') },
    });
  },
  'a comment that a kept page replies to': (t) => {
    const comment = t.annotate(1, { Subtype: 'Text', Contents: text('SECRET') });
    t.annotate(0, { Subtype: 'Text', IRT: comment });
    t.annotate(0, { Subtype: 'Popup', Parent: comment, Contents: text('SECRET') });
  },
  'a field in the calculation order and in an action': (t) => {
    const field = t.field(1, 'pay', 'SECRET');
    t.link(0, { A: { S: 'ResetForm', Fields: [field] } });
    t.set(t.catalog, { AcroForm: { Fields: [field], CO: [field] } });
  },
  'a parent field': (t) => {
    const pay = t.parent({ FT: 'Tx', T: text('pay'), V: text('SECRET') }, [t.widget(1)]);
    const person = t.parent({ T: text('person'), V: text('SECRET') }, [t.field(0, 'name', 'Ann'), pay]);
    t.set(t.catalog, { AcroForm: { Fields: [person] } });
  },
  'a field that its page does not list': (t) =>
    t.set(t.catalog, {
      AcroForm: { Fields: [t.add({ FT: 'Tx', T: text('pay'), V: text('SECRET'), P: t.pages[1] })] },
    }),
  'the chosen button of a group': (t) => {
    const button = (page, state) =>
      t.widget(page, { AS: 'Off', AP: { N: { [state]: t.drawing('x'), Off: t.drawing('o') } } });
    const group = {
      FT: 'Btn',
      Ff: 1 << 15,
      T: text('choice'),
      V: 'SECRET',
      Opt: [text('a'), text('SECRET')],
    };
    t.set(t.catalog, { AcroForm: { Fields: [t.parent(group, [button(0, 'a'), button(1, 'SECRET')])] } });
  },
  'an XFA dataset': (t) =>
    t.set(t.catalog, { AcroForm: { Fields: [], XFA: [text('datasets'), t.stream('SECRET')] } }),
  'tags and their descriptions': (t) => {
    const said = { ActualText: text('SECRET'), Alt: text('SECRET') };
    const figure = t.tag({ S: 'Figure', Pg: t.pages[1], ID: text('SECRET'), ...said }, [
      0,
      t.tag({ S: 'Span', ...said }, []),
    ]);
    const across = t.tag({ S: 'P', Pg: t.pages[0], Ref: [figure], ...said }, [
      0,
      { Type: 'MCR', Pg: t.pages[1], MCID: 1 },
    ]);
    const pageless = t.tag({ S: 'P', ...said }, [2]);
    const note = t.tag({ S: 'Annot', ...said }, [{ Type: 'OBJR', Obj: t.annotate(1, { Subtype: 'Text' }) }]);
    t.set(t.pages[1], { StructParents: 0 });
    const trees = {
      ParentTree: { Nums: [0, [figure, across, pageless]] },
      IDTree: { Names: [text('SECRET'), figure] },
    };
    t.set(t.catalog, { StructTreeRoot: t.tag(trees, [figure, across, pageless, note]) });
  },
  'an article': (t) => {
    const thread = t.add({ I: { Title: text('SECRET') } });
    const beads = [1, 2].map((page) => t.add({ T: thread, P: t.pages[page], R: [0, 0, 9, 9] }));
    beads.forEach((bead, place) => t.set(bead, { N: beads[1 - place], V: beads[1 - place] }));
    t.set(t.pages[2], { B: [beads[1]] });
    t.set(t.catalog, { Threads: [t.set(thread, { F: beads[0] })] });
  },
  thumbnails: (t) => {
    t.set(t.pages[1], { Thumb: t.stream('SECRET', IMAGE) });
    t.set(t.catalog, { Metadata: t.stream('<x><xmp:Thumbnails>SECRET</xmp:Thumbnails></x>') });
  },
  "an editor's private data": (t) =>
    [t.catalog, t.pages[0]].forEach((holder) =>
      t.set(holder, { PieceInfo: { Editor: { Private: t.stream('SECRET') } } }),
    ),
  'a small shared image, which the form lists too': (t) => {
    const XObject = { A: t.stream('kept!!', IMAGE), B: t.stream('SECRET', IMAGE) };
    t.set(t.catalog, { AcroForm: { Fields: [], DR: share(t, { XObject }, [`${SCALED} /A Do`, '/B Do']) } });
  },
  'shared patterns, masks, glyphs and properties': (t) => {
    const tiling = { PatternType: 1, PaintType: 1, TilingType: 1, XStep: 1, YStep: 1, BBox: [0, 0, 1, 1] };
    const resources = {
      Pattern: { P: t.stream('% SECRET', tiling) },
      ExtGState: { G: { SMask: { S: 'Alpha', G: t.drawing('SECRET') } } },
      Font: { F: t.font, T: t.add({ Subtype: 'Type3', CharProcs: { a: t.stream('% SECRET') } }) },
      Properties: { M: { ActualText: text('SECRET') } },
    };
    share(t, resources, ['/P BMC BT /F 9 Tf (kept) Tj ET EMC', '/P scn /G gs /T 9 Tf /Span /M BDC EMC']);
  },
  "the resources of a kept page's form and comment": (t) => {
    const Resources = t.add({ XObject: { A: t.drawing('kept'), B: t.drawing('SECRET') } });
    const [First, Second] = ['/A Do', '/B Do'].map((content) => t.stream(content, { ...FORM, Resources }));
    share(t, { XObject: { First, Second } }, ['/First Do', '/Second Do']);
    t.annotate(2, { Subtype: 'Stamp', AP: { N: t.stream('/A Do', { ...FORM, Resources }) } });
  },
  'resources that one form borrows from two others': (t) => {
    const Borrower = t.stream('/A Do', FORM);
    const lender = (words) =>
      t.stream('/Borrower Do', { ...FORM, Resources: { XObject: { Borrower, A: t.drawing(words) } } });
    share(t, { XObject: { X: lender('kept'), Y: lender('also kept'), Z: lender('SECRET') } }, [
      '/X Do /Y Do',
      '/Z Do',
    ]);
  },
  'resources shared with content split before an operator': sharedDrawings(() => ['/A % then\n', 'Do']),
  'resources shared with content that only mentions them': sharedDrawings(
    () => '/A Do /B <</Alt (A/B)>> BDC EMC',
  ),
  'resources shared with very long content': sharedDrawings((t) =>
    t.context.register(t.context.stream(`${' '.repeat(1_100_000)}/A Do`)),
  ),
  'resources shared with predicted content': sharedDrawings((t) => {
    const plain = [...Buffer.from('/A Do ')];
    const rows = [0, ...plain.slice(0, 3), 2, ...plain.slice(3).map((byte, at) => byte - plain[at])];
    return t.stream(Uint8Array.from(rows), { DecodeParms: { Predictor: 12, Columns: 3 } });
  }),
};

test.each(Object.keys(HIDING_PLACES))('nothing of a deleted page stays in %s', async (place) => {
  const { before, after } = await withoutSecondPage(HIDING_PLACES[place]);
  expect((await everythingIn(before)).includes('SECRET')).toBe(true);
  const remains = await everythingIn(after);
  expect(remains.split('\n').filter((line) => line.includes('SECRET'))).toEqual([]);
  expect(remains.match(/Type Page\b/g)).toHaveLength(2);
  const looks = (bytes, pages) =>
    renderPdf(bytes, { dpi: 36, pages }).map(({ png }) => png.toString('base64'));
  expect(looks(after)).toEqual(looks(before, [0, 2]));
  expect(readPdf(after).warnings).toEqual([]);
});

test("a deleted page's bookmark gives way to its children, and an emptied heading goes", async () => {
  const { after } = await withoutSecondPage((t) => {
    const mark = (title, page, children) => t.bookmark({ Title: text(title), Dest: t.to(page) }, children);
    const heading = t.bookmark({ Title: text('Heading') }, [mark('Gone', 1)]);
    t.set(t.catalog, {
      Outlines: t.bookmark({}, [mark('First', 0), mark('Chapter', 1, [mark('Section', 2)]), heading]),
    });
  });
  expect(readPdf(after)).toMatchObject({
    outline: [
      { title: 'First', page: 0 },
      { title: 'Section', page: 1 },
    ],
    warnings: [],
  });
});

test('a field that also shows on a kept page keeps its value', async () => {
  const { after } = await withoutSecondPage((t) => {
    const widgets = [1, 2].map((page) => t.widget(page));
    t.set(t.catalog, {
      AcroForm: { Fields: [t.parent({ FT: 'Tx', T: text('name'), V: text('Ann') }, widgets)] },
    });
  });
  expect(readPdf(after).pages[1].fields).toEqual([{ name: 'name', value: 'Ann' }]);
});

test('a tag that ran on to a deleted page keeps its content on the other', async () => {
  const pdf = await loadPdf((await withoutSecondPage(HIDING_PLACES['tags and their descriptions'])).after);
  const tags = listOf(valueAt(pdf.catalog, 'StructTreeRoot', 'K'));
  expect(tags.map((tag) => String(valueAt(tag, 'K')))).toEqual(['[ 0 ]']);
  expect(valueAt(tags[0], 'Pg')).toBe(pdf.getPage(0).node);
});

test('an article closes up over a deleted page', async () => {
  const pdf = await loadPdf((await withoutSecondPage(HIDING_PLACES['an article'])).after);
  const bead = valueAt(listOf(valueAt(pdf.catalog, 'Threads'))[0], 'F');
  expect(valueAt(bead, 'P')).toBe(pdf.getPage(1).node);
  expect(valueAt(bead, 'N')).toBe(bead);
  expect(valueAt(bead, 'V')).toBe(bead);
});

test('an unreadable page stops a deletion only if it lists what the deleted page draws', async () => {
  const unreadable = (t) => t.context.register(t.context.stream('?', { Filter: 'Unknown' }));
  await expect(withoutSecondPage(sharedDrawings(unreadable))).rejects.toThrow(
    strings.pdfs.cannotDeleteCleanly,
  );
  const { after } = await withoutSecondPage((t) =>
    share(t, { Font: { F: t.font }, XObject: { A: t.drawing('kept') } }, [unreadable(t), '/F 9 Tf']),
  );
  expect(await everythingIn(after)).toContain('(kept)');
});
