import { StyleSheet, View } from 'react-native';
import { cutMiddle } from '../../../domain/text.js';
import {
  Banner,
  Button,
  Card,
  floating,
  Icon,
  layouts,
  radius,
  Text,
  widths,
} from '../../components/index.js';
import { useText } from '../../context/stores.js';
import { DrillTag } from '../shared/DrillTag.js';

const LONGEST_TITLE = 80;

/** Tells what another device did to an `incident`, over any screen, until it is dismissed. */
export function NewsBanner({ name, icon, title, message, incident, onDismiss, children }) {
  const { t } = useText();
  return (
    <Banner name={name} style={styles.place}>
      <View role="alert" style={styles.banner}>
        <Card padded>
          <View style={layouts.line}>
            <Icon name={icon} tone="warning" />
            <Text variant="heading" style={layouts.fill}>
              {cutMiddle(title, LONGEST_TITLE)}
            </Text>
          </View>
          <DrillTag incident={incident} />
          <Text tone="muted">{message}</Text>
          {children}
          <Button label={t('common.ok')} onPress={onDismiss} />
        </Card>
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center' },
  banner: { ...floating, width: '100%', maxWidth: widths.panel, borderRadius: radius.card },
});
