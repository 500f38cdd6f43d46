import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE, themedStyles, TOUCH_SIZE } from '@/theme';
import { Backdrop } from './Backdrop';
import { IconButton } from './Button';
import { Text } from './Text';

interface Props {
  /** Without one there is no header. */
  title?: string;
  /** A tab's screen has no back button, and the tab bar clears the home bar for it. */
  tab?: boolean;
  /** At the header's end. */
  action?: ReactNode;
  /** `scroll` pads and scrolls the content; `list` leaves both to a list; `full` is edge to edge, for a map or camera. */
  layout?: 'scroll' | 'list' | 'full';
  /** Stays in view under the content and above the keyboard, for the main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The content style of a page, also for a list in a `list` layout. */
export const PAGE_CONTENT = { ...COLUMN, gap: SPACE.m, padding: SPACE.page, paddingBottom: 2 * SPACE.page } as const;

export function Screen({ title, tab, action, layout = 'scroll', footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clear = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={[styles.page, clear, !tab && { paddingBottom: insets.bottom }]}>
      {layout !== 'full' && <Backdrop />}
      {title !== undefined && (
        <View style={[styles.header, tab && styles.tabHeader]}>
          {!tab && <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} testID="back" />}
          <Text role="heading" size={tab ? 'heading' : 'title'} numberOfLines={2} style={styles.fill}>
            {title}
          </Text>
          {action}
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {layout === 'scroll' ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={PAGE_CONTENT}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: TOUCH_SIZE + SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  tabHeader: { paddingStart: SPACE.page, paddingTop: SPACE.s },
  footer: { ...COLUMN, gap: SPACE.s, paddingHorizontal: SPACE.page, paddingVertical: SPACE.m },
}));
