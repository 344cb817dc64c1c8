import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {gradients, spacing} from '../../../constants/tokens';
import GradientFill from '../core/GradientFill';
import TopBar from '../TopBar';
import styles from './style';

/**
 * A screen: backdrop, top bar, content and a pinned `footer`. A `bottomBar` goes
 * under the footer and takes over the bottom inset.
 */
const ScreenFrame = ({
  title,
  action,
  topBar,
  backdrop = 'dusk',
  isScrollable = true,
  footer,
  bottomBar,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const bottomPadding = bottomBar
    ? spacing.md
    : Math.max(insets.bottom, spacing.lg);
  const contentPadding = {paddingBottom: footer ? spacing.sm : bottomPadding};

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {backdrop && <GradientFill gradient={gradients[backdrop]} />}
      {topBar ?? <TopBar title={title} action={action} />}
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={[styles.scrollContent, contentPadding]}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, !footer && contentPadding]}>
          {children}
        </View>
      )}
      {footer && (
        <View style={[styles.footer, {paddingBottom: bottomPadding}]}>
          {footer}
        </View>
      )}
      {bottomBar}
    </View>
  );
};

export default ScreenFrame;
