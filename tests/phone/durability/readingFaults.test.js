import { DEFAULT_MARK } from '../../../config/watermark';
import * as reader from '../../../jobs/text/readPage';
import { applyWatermark } from '../../../jobs/watermark/applyWatermark';
import { documents } from '../../../stores/library';
import { sweepFaults } from '../../support/faultSweep';
import { bytesAt } from '../../support/libraryFiles';
import { printSlip } from '../../support/printedPages';
import { readAllText } from '../../support/readAllText';
import { restart } from '../../support/restart';
import { addScannedDocument } from '../../support/scannedDocument';

afterEach(() => jest.restoreAllMocks());

test('a fault while text is stored or laid leaves the scan whole, with its layer or without', async () => {
  await restart();
  const scan = await applyWatermark(
    await addScannedDocument([printSlip('The rent is overdue').image]),
    DEFAULT_MARK,
  );
  // Recognising writes nothing to the library, so it is done once for all the runs.
  const words = await reader.pageReader(scan, { language: 'eng' })(0);
  jest.spyOn(reader, 'pageReader').mockReturnValue(async () => words);

  await sweepFaults({
    job: () => readAllText(),
    check(state, { before, after, succeeded }) {
      expect(succeeded ? [after] : [before, after]).toContainEqual(state);
      const { uri, hasUnlaid } = documents.get(scan.id).text;
      const isLaid = state.documents[0].contents[0].text.includes('overdue');
      if (uri || isLaid)
        expect([JSON.parse(bytesAt(uri))[0].lines, hasUnlaid]).toEqual([words.lines, !isLaid]);
    },
  });
});
