import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../hooks/use_theme';

const APPEARANCE_DELAY_MS = 150;

/** Fills its parent. A load that ends within 150 ms shows nothing. */
export function Spinner({style}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={[styles.container, style]}>
      {isVisible && (
        <ActivityIndicator
          accessible
          color={colors.accent}
          aria-label={t('common.loading')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
