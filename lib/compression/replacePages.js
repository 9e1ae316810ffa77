import { PDFArray, PDFDict, PDFName, PDFNumber } from 'pdf-lib';
import { imageXObject } from '../pdf/imageXObject';
import { dictAt, listOf, valueAt } from '../pdf/objects';

const KIDS = PDFName.of('K');

/** Tags stay, with their links and descriptions, but stop pointing at content that is gone. */
function untagContent({ catalog, context }, replaced) {
  const pageOf = new Map([[dictAt(catalog, 'StructTreeRoot'), undefined]]);
  for (const [element, inheritedPage] of pageOf) {
    const page = valueAt(element, 'Pg') ?? inheritedPage;
    const isGone = (kid) => {
      // A number or an MCR is a stretch of content; an OBJR is an annotation, or else an image or a form.
      const isContent = kid instanceof PDFNumber || valueAt(kid, 'MCID') || valueAt(kid, 'Obj')?.contents;
      return isContent && replaced.has(valueAt(kid, 'Pg') ?? page);
    };
    const listed = valueAt(element, 'K');
    const kids = listOf(listed);
    for (const kid of kids) if (kid instanceof PDFDict && !pageOf.has(kid)) pageOf.set(kid, page);
    if (!kids.some(isGone)) continue;
    const asWritten = listed instanceof PDFArray ? listed.asArray() : [element.get(KIDS)];
    element.set(KIDS, context.obj(asWritten.filter((_, place) => !isGone(kids[place]))));
  }
}

/**
 * Gives pages one image each for content; `images` maps a page's index to an encoded page with the `box`
 * that it covers. Everything else about a page stays: annotations, boxes, rotation, and what points to it.
 */
export async function replacePages(pdf, images) {
  const { context } = pdf;
  const pages = pdf.getPages();
  for (const [index, image] of images) {
    const [left, bottom, right, top] = image.box;
    const placing = [right - left, 0, 0, top - bottom, left, bottom]
      .map((value) => Number(value.toFixed(4)))
      .join(' ');
    const { node } = pages[index];
    const Page = context.register(await imageXObject(context, image));
    node.set(PDFName.Resources, context.obj({ XObject: { Page } }));
    node.set(PDFName.Contents, context.register(context.stream(`q ${placing} cm /Page Do Q`)));
    node.delete(PDFName.of('StructParents'));
  }
  untagContent(pdf, new Set([...images.keys()].map((index) => pages[index].node)));
}
