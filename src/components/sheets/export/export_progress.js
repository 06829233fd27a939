import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '../../controls/button';
import {Card} from '../../controls/card';
import {ProgressBar} from '../../controls/progress_bar';
import {Row} from '../../controls/row';
import {useTheme} from '../../hooks/use_theme';
import {FormatTile} from './format_tile';

export function ExportProgress({format, fraction, onCancel}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const label = t(`exporter.${format}.progress`);
  return (
    <>
      <Card>
        <View>
          <Row
            accessible
            aria-live="polite"
            leading={<FormatTile format={format} />}
            title={label}
            trailing={<ActivityIndicator aria-hidden color={colors.accent} />}
          />
          <ProgressBar fraction={fraction} label={label} style={styles.bar} />
        </View>
      </Card>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {marginHorizontal: 14, marginBottom: 14},
});
