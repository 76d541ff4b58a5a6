import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {layout} from '../../../../assets/styles';
import Disclosure from '../../../../components/Common/Disclosure';
import Glyph from '../../../../components/Common/Glyph';
import RowLabel from '../../../../components/Common/RowLabel';
import Tappable from '../../../../components/Common/Tappable';
import {selectActionsWithoutReminder} from '../../../../store/reminders/selectors';
import {
  ACTION_KINDS,
  SCREEN_BREAK_ID,
  WIND_DOWN_ID,
} from '../../../../variables/enums';

const groupOf = ({id, kind}) =>
  [SCREEN_BREAK_ID, WIND_DOWN_ID].includes(id) ? 'usual' : kind;

/** The two usual choices, then the rest of the library by kind. */
export default function ActionChoice({onChoose}) {
  const {t} = useTranslation();
  const actions = useSelector(selectActionsWithoutReminder);
  const rowsOf = (group) =>
    actions
      .filter((action) => groupOf(action) === group)
      .map((action) => (
        <Tappable
          key={action.id}
          aria-label={action.title}
          onPress={() => onChoose(action)}
          style={layout.row}>
          <RowLabel label={action.title} />
          <Glyph name="chevron-right" tone="muted" />
        </Tappable>
      ));
  return (
    <View>
      {rowsOf('usual')}
      {ACTION_KINDS.filter((kind) => actions.map(groupOf).includes(kind)).map(
        (kind) => (
          <Disclosure key={kind} label={t(`now.kinds.${kind}`)}>
            {rowsOf(kind)}
          </Disclosure>
        ),
      )}
    </View>
  );
}
