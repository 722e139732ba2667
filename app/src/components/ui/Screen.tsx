import { useIsFocused, useNavigation } from '@react-navigation/native';
import { use, useCallback, useRef, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  useColorScheme,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradient } from '../../styles/gradient';
import { RADIUS, SIZE, SOLID, SPACE, usePalette, type Solid } from '../../styles/tokens';
import { RoundButton } from './Button';
import { ScrollToTop } from './scroll-to-top';
import { UrgentNews } from './urgent-news';
import { Words } from './Words';

interface Props {
  /** Puts a bar with the back button at the top. */
  title?: string;
  /** A round button at the end of that bar. */
  action?: ReactNode;
  /** Fills the top of the screen with a colour, and scrolls with the rest. */
  banner?: { solid: Solid; content: ReactNode };
  wash?: boolean;
  /** Short content sits in the middle of the screen. */
  centred?: boolean;
  /** Stays at the bottom, under the thumb. */
  footer?: ReactNode;
  /** The content itself begins with the urgent news, which otherwise stays under the bar. */
  leadsWithNews?: boolean;
  /** A `BottomSheet`. It takes its room from the content, which can always be scrolled into view. */
  sheet?: ReactNode;
  /** False for content that is a list and scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
}

/** The frame of every screen: clear of the system's bars and the keyboard, and scrolling. */
export function Screen({
  title,
  action,
  banner,
  wash,
  centred,
  footer,
  leadsWithNews,
  sheet,
  scrolls = true,
  children,
}: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const news = use(UrgentNews);
  const scroller = useRef<ScrollView>(null);
  const page = useRef<View>(null);
  const scrollToTop = useCallback((part: View) => {
    if (!page.current) return;
    part.measureLayout(page.current, (_, y) => scroller.current?.scrollTo({ y: y - SPACE.s }));
  }, []);
  const darkTop = useColorScheme() === 'dark' || !!banner;
  const top = banner && { backgroundColor: SOLID[banner.solid] };
  const bottom = { paddingBottom: insets.bottom + SPACE.l };
  const content = [
    styles.page,
    styles.content,
    centred && styles.centred,
    !footer && bottom,
    !!sheet && styles.aboveSheet,
  ];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette.ground }, wash && gradient(palette.wash)]}
    >
      {focused && <StatusBar barStyle={darkTop ? 'light-content' : 'dark-content'} />}
      <View style={[{ paddingTop: insets.top }, top]}>
        {title !== undefined && (
          <View style={[styles.page, styles.bar]}>
            <RoundButton
              label="Back"
              icon="chevron-left"
              onSolid={!!banner}
              onPress={navigation.goBack}
            />
            <Words
              role="heading"
              variant="title"
              ink={banner ? 'onSolid' : 'brand'}
              centred
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </Words>
            {action ?? <View style={styles.noAction} />}
          </View>
        )}
      </View>
      {!leadsWithNews && <View style={styles.news}>{news}</View>}
      {scrolls ? (
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.grow}
        >
          {banner && (
            <View style={top}>
              <View style={[styles.page, styles.banner]}>{banner.content}</View>
            </View>
          )}
          <View ref={page} collapsable={false} style={[content, styles.grow]}>
            <ScrollToTop value={scrollToTop}>{children}</ScrollToTop>
          </View>
        </ScrollView>
      ) : (
        <View style={[content, styles.fill]}>{children}</View>
      )}
      {sheet}
      {footer && (
        <View style={[styles.footer, { backgroundColor: palette.card, borderColor: palette.line }]}>
          <View style={[styles.page, styles.footerContent, bottom]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A sheet's round corners reach this far over it.
  scroller: { flex: 1, minHeight: RADIUS.tile },
  grow: { flexGrow: 1 },
  page: {
    width: '100%',
    maxWidth: SIZE.page,
    alignSelf: 'center',
    paddingHorizontal: SPACE.gutter,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.s,
  },
  title: { flex: 1, minWidth: 0 },
  noAction: { width: SIZE.target },
  banner: { paddingTop: SPACE.xs, paddingBottom: SPACE.l, gap: SPACE.xs },
  content: { paddingTop: SPACE.m, paddingBottom: SPACE.l, gap: SPACE.l },
  news: { width: '100%', maxWidth: SIZE.page, alignSelf: 'center' },
  aboveSheet: { paddingBottom: RADIUS.tile + SPACE.l },
  centred: { justifyContent: 'center' },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingTop: SPACE.m, gap: SPACE.m },
});
