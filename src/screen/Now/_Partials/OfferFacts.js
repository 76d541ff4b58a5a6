import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {gap, layout, size} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';
import Glyph from '../../../components/Common/Glyph';
import {ACTIONS} from '../../../content/catalogue';
import {reasonFor, shorterOfKind} from '../../../rules/suggestion';
import {selectWish} from '../../../store/suggestion/selectors';

const styles = StyleSheet.create({
  facts: {rowGap: gap.tight},
  fact: {gap: gap.tight, maxWidth: '100%'},
});

function Fact({icon, text}) {
  return (
    <View style={[layout.row, styles.fact]}>
      <Glyph name={icon} size={size.iconSmall} />
      <Copy variant="caption" style={layout.shrink}>
        {text}
      </Copy>
    </View>
  );
}

export default function OfferFacts({offer: {action, minutes, shorter}}) {
  const {t} = useTranslation();
  const wish = useSelector(selectWish);
  const {history, namedId} = useSelector((state) => state.suggestion);
  const instead =
    wish.decisions[action.id] === 'shorten' &&
    shorterOfKind(ACTIONS, action, wish);
  return (
    <>
      <View testID="action-facts" style={[layout.wrap, styles.facts]}>
        <Fact
          icon="timer-outline"
          text={t('common.minutes', {count: minutes})}
        />
        <Fact
          icon={action.seated ? 'seat-outline' : 'walk'}
          text={t(action.seated ? 'now.facts.seated' : 'now.facts.standing')}
        />
        <Fact
          icon={action.silentOk ? 'volume-off' : 'volume-medium'}
          text={t(action.silentOk ? 'now.facts.quiet' : 'now.facts.noticeable')}
        />
      </View>
      <Copy tone="muted">
        {t(
          `now.why.${namedId ? 'reminder' : reasonFor(action, wish, history)}`,
          {
            kind: t(`now.kinds.${action.kind}`),
            fit: wish.context && t(`now.fits.${wish.context}`),
          },
        )}
      </Copy>
      {shorter && (
        <Copy strong>
          {t(`now.shorter.${shorter}`, {minutes, asked: wish.minutes})}
        </Copy>
      )}
      {instead ? (
        <Copy strong>
          {t('now.shorter.instead', {
            title: instead.action.title,
            minutes: instead.minutes,
          })}
        </Copy>
      ) : null}
    </>
  );
}
