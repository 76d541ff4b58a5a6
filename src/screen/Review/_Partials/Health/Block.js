import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';
import {size, themedStyles, useColors} from '../../../../assets/styles';
import {chartSize, sleepInks, TEXTURES} from '../../../../assets/styles/charts';

const useStyles = themedStyles((colors) => ({
  block: {
    height: chartSize.bar,
    borderRadius: chartSize.corner,
    overflow: 'hidden',
  },
  nap: {
    borderWidth: chartSize.stroke,
    borderRadius: chartSize.bar,
    borderColor: colors.primary,
  },
  inBed: {
    borderWidth: size.hairline,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    backgroundColor: colors.background,
  },
}));

/** A part of a night. Each has its own texture or outline as well as its colour. */
export default function Block({part, style}) {
  const styles = useStyles();
  const colors = useColors();
  const id = useId();
  return (
    <View
      style={[
        styles.block,
        {backgroundColor: sleepInks(colors)[part]},
        styles[part],
        style,
      ]}>
      {part in TEXTURES && (
        <Svg aria-hidden width="100%" height={chartSize.bar}>
          <Defs>
            <Pattern
              id={id}
              patternUnits="userSpaceOnUse"
              width={chartSize.tile}
              height={chartSize.tile}>
              <Path
                {...TEXTURES[part]}
                stroke={colors.surface}
                strokeLinecap="round"
              />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${id})`} />
        </Svg>
      )}
    </View>
  );
}
