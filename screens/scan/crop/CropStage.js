import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '../../../components/StoredImage';
import { fixedColors, space } from '../../../constants/theme';
import { inPixels } from '../../../lib/crop/geometry';
import { FittedBox } from '../FittedBox';
import { PageOutline } from '../PageOutline';
import { CropHandle } from './CropHandle';
import { HANDLES } from './handles';
import { Magnifier } from './Magnifier';

// Room for the handles, away from the screen's sides, where a drag would be Android's Back.
const MARGIN = space.xxl;

/** A `picture`, `{ location, width, height }`, with a crop to adjust on it. */
export function CropStage({ picture, crop, onChange }) {
  const [held, setHeld] = useState(null);
  const { line, outside } = fixedColors.crop;
  const image = <StoredImage imageKey={picture.location} locate={() => picture.location} />;
  return (
    <FittedBox shape={picture} margin={MARGIN}>
      {(size) => (
        <>
          <View style={styles.stage}>
            <View style={[size, styles.picture]}>
              {image}
              <PageOutline points={inPixels(crop, size)} size={size} color={line} outside={outside} />
            </View>
            {HANDLES.map((handle) => (
              <CropHandle
                key={handle.name}
                handle={handle}
                crop={crop}
                size={size}
                margin={MARGIN}
                onChange={onChange}
                onHold={setHeld}
              />
            ))}
          </View>
          <Magnifier point={held?.placeOn(crop)} crop={crop} size={size}>
            {image}
          </Magnifier>
        </>
      )}
    </FittedBox>
  );
}

const styles = StyleSheet.create({
  stage: { padding: MARGIN, userSelect: 'none' },
  picture: { pointerEvents: 'none' },
});
