import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { PageStepper } from '../../components/PageStepper';
import { Screen } from '../../components/Screen';
import { ZoomView } from '../../components/ZoomView';
import { clamp } from '../../lib/numbers';
import { strings } from '../../locales';
import { documents } from '../../stores/library';
import { SearchedPage } from '../text/SearchedPage';

/** One page at full size, to be read. */
export function PageScreen() {
  const params = useLocalSearchParams();
  const document = documents.useOne(params.id);
  const [index, setIndex] = useState(Number(params.index) || 0);
  if (!document) return <Redirect href="/" />;
  const count = document.pageCount;
  return (
    <Screen
      title={document.title}
      scroll={false}
      footer={count > 1 && <PageStepper index={index} count={count} onChange={setIndex} />}
    >
      <ZoomView key={index} onSwipe={(step) => setIndex(clamp(index + step, 0, count - 1))}>
        <SearchedPage
          document={document}
          index={index}
          size="zoom"
          allowDownscaling={false}
          draggable={false}
          label={strings.library.document.page(index + 1, count)}
        />
      </ZoomView>
    </Screen>
  );
}
